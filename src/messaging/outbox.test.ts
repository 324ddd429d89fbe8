import { ApiError } from '../api/ApiError';
import type { FakeChatServer } from '../testing/fakeChatServer';
import { buildMessage, CHAT_ID } from '../testing/messages';
import { advanceTime, createMessagingSetup } from '../testing/messagingClient';
import type { Outbox } from './outbox';

const addTexts = (outbox: Outbox, ...texts: string[]) =>
  texts.map((text) => outbox.add({ chatId: CHAT_ID, content: { text } }));
const getStoredTexts = (server: FakeChatServer) => server.state.messages.map(({ text }) => text);
const getEntries = (outbox: Outbox) => outbox.store.getState().entries;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers A, B and C once each after a restart and a lost acknowledgement', async () => {
  const { socketServer, server, launchApp } = createMessagingSetup();
  socketServer.setReachable(false);
  const firstRun = await launchApp();
  addTexts(firstRun.outbox, 'A', 'B', 'C');
  await advanceTime();
  firstRun.killApp();
  const secondRun = await launchApp();
  // The event is lost too, so only a resend can tell the client that A is stored.
  jest.spyOn(socketServer, 'emit').mockImplementationOnce(() => {});
  socketServer.dropNextAcknowledgement();

  socketServer.setReachable(true);
  await advanceTime(1000);

  expect(socketServer.receivedEvents).toHaveLength(4);
  expect(getStoredTexts(server)).toEqual(['A', 'B', 'C']);
  expect(getEntries(secondRun.outbox)).toEqual([]);
});

it('does not send an entry before it is stored', async () => {
  const { socketServer, storage, launchApp } = createMessagingSetup();
  const { outbox } = await launchApp();
  jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));

  addTexts(outbox, 'A');
  await advanceTime(1000);

  expect(socketServer.receivedEvents).toEqual([]);
});

it('sends although the storage is full', async () => {
  const { server, storage, launchApp } = createMessagingSetup();
  const { outbox } = await launchApp();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  addTexts(outbox, 'A');
  await advanceTime();

  expect(getStoredTexts(server)).toEqual(['A']);
});

it('removes a sent entry from the storage', async () => {
  const { storage, launchApp } = createMessagingSetup();
  const { outbox } = await launchApp();

  addTexts(outbox, 'A');
  await advanceTime();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('waits for an acknowledgement before the next message of the same chat only', async () => {
  const { socketServer, launchApp } = createMessagingSetup();
  socketServer.handle('message:send', () => new Promise(() => {}));
  const { outbox } = await launchApp();

  addTexts(outbox, 'A', 'B');
  outbox.add({ chatId: 'other-chat', content: { text: 'C' } });
  await advanceTime();

  expect(socketServer.receivedEvents).toMatchObject([
    { payload: { text: 'A' } },
    { payload: { text: 'C' } },
  ]);
});

it('marks a refused entry failed and sends the next one', async () => {
  const { socketServer, launchApp } = createMessagingSetup();
  socketServer.handle('message:send', ({ text }) => {
    if (text === 'A') throw new ApiError({ code: 'invalid_input', message: 'Refused' });
    return buildMessage(1);
  });
  const { outbox } = await launchApp();

  addTexts(outbox, 'A', 'B');
  await advanceTime(60_000);

  expect(socketServer.receivedEvents).toHaveLength(2);
  expect(getEntries(outbox)).toMatchObject([{ status: 'failed', errorCode: 'invalid_input' }]);
});

it.each(['server_busy', 'rate_limited', 'unauthorized'])(
  'retries after %s with a growing delay',
  async (code) => {
    const { socketServer, launchApp } = createMessagingSetup();
    socketServer.handle('message:send', () => {
      throw new ApiError({ code, message: 'Try later' });
    });
    const { outbox } = await launchApp();

    addTexts(outbox, 'A');
    await advanceTime(7400);

    // The delays are 0.5 to 1 s, 1 to 2 s, 2 to 4 s, and then at least 4 s.
    expect(socketServer.receivedEvents).toHaveLength(4);
    expect(getEntries(outbox)).toMatchObject([{ status: 'queued' }]);
  },
);

it.each(['checking', 'held', 'uploading'] as const)(
  'sends a %s entry only once it is queued',
  async (status) => {
    const { server, launchApp } = createMessagingSetup();
    const { outbox } = await launchApp();
    const clientId = outbox.add({ chatId: CHAT_ID, content: { text: 'A' }, status });
    addTexts(outbox, 'B');
    await advanceTime();

    outbox.update(clientId, { status: 'queued' });
    await advanceTime();

    expect(getStoredTexts(server)).toEqual(['B', 'A']);
  },
);

it('drops the entries of a chat that is deleted', async () => {
  const { socketServer, storage, launchApp } = createMessagingSetup();
  const { outbox } = await launchApp();
  outbox.add({ chatId: CHAT_ID, content: { text: 'A' }, status: 'failed' });

  socketServer.emit('chat:removed', { chatId: CHAT_ID });
  await advanceTime();

  expect(await storage.getAllKeys()).toEqual([]);
});

it('drops only the entries of a chat that was deleted while offline', async () => {
  const { socketServer, launchApp } = createMessagingSetup();
  socketServer.setReachable(false);
  const { outbox } = await launchApp();
  outbox.add({ chatId: 'deleted-chat', content: { text: 'A' }, status: 'failed' });
  outbox.add({ chatId: CHAT_ID, content: { text: 'B' }, status: 'failed' });

  socketServer.setReachable(true);
  await advanceTime();

  expect(getEntries(outbox)).toMatchObject([{ chatId: CHAT_ID }]);
});

it("keeps an account's entries from the next account on the device", async () => {
  const { socketServer, launchApp } = createMessagingSetup();
  socketServer.setReachable(false);
  const samRun = await launchApp('user-sam');
  addTexts(samRun.outbox, 'A');
  await advanceTime();
  samRun.killApp();
  socketServer.setReachable(true);

  const noorRun = await launchApp('user-noor');

  expect(getEntries(noorRun.outbox)).toEqual([]);
  expect(socketServer.receivedEvents).toEqual([]);
});

it('keeps the order after a restart although the clock went back', async () => {
  const { socketServer, server, launchApp } = createMessagingSetup();
  socketServer.setReachable(false);
  const firstRun = await launchApp();
  addTexts(firstRun.outbox, 'A');
  jest.setSystemTime(Date.now() - 3_600_000);
  addTexts(firstRun.outbox, 'B');
  await advanceTime();
  firstRun.killApp();
  socketServer.setReachable(true);

  await launchApp();

  expect(getStoredTexts(server)).toEqual(['A', 'B']);
});
