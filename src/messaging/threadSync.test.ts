import fc from 'fast-check';

import { chatKeys } from '../api/chatKeys';
import type { Message } from '../api/messages';
import { CHAT_ID } from '../testing/messages';
import { advanceTime, createMessagingSetup } from '../testing/messagingClient';
import { VERSION_CHECK_INTERVAL_MS } from './messagingClient';
import type { ThreadState } from './threadState';

async function openThread(messageCount: number) {
  const setup = createMessagingSetup();
  setup.server.postMessages(messageCount);
  const app = await setup.launchApp();
  const queryKey = chatKeys.thread(CHAT_ID);
  app.queryClient.setQueryData(queryKey, await app.sync.fetchLatest(CHAT_ID));
  const getThread = () => app.queryClient.getQueryData<ThreadState>(queryKey);
  const getTexts = () => getThread()?.messages.map(({ text }) => text);
  return { ...setup, ...app, getThread, getTexts };
}

function buildJoin(userId: string): Partial<Message> {
  return { authorId: null, systemEvent: { code: 'member_joined', params: { userId } } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('equals the server after missing 600 messages, 3 edits and a deletion', async () => {
  const { socketServer, server, getThread } = await openThread(10);
  socketServer.setReachable(false);
  server.postMessages(600);
  [2, 300, 610].forEach((number) => server.changeMessage(number, { text: 'Edited' }));
  server.changeMessage(5, { text: '', isDeleted: true });

  socketServer.setReachable(true);
  await advanceTime();

  expect(getThread()).toMatchObject({ messages: server.state.messages, version: 614 });
});

it('loads the latest page instead of thousands of changes', async () => {
  const { socketServer, server, getThread } = await openThread(10);
  socketServer.setReachable(false);
  server.postMessages(5000);

  socketServer.setReachable(true);
  await advanceTime();

  expect(getThread()).toMatchObject({ messages: server.state.messages.slice(-50), hasOlder: true });
});

it('applies consecutive events without a request', async () => {
  const { server, getTexts } = await openThread(1);
  const fetchChanges = jest.spyOn(server.api, 'fetchChanges');

  server.postMessage({ text: 'Two' });
  server.changeMessage(1, { text: 'One' });
  await advanceTime();

  expect(getTexts()).toEqual(['One', 'Two']);
  expect(fetchChanges).not.toHaveBeenCalled();
});

it('fetches a lost event when the next one shows the gap', async () => {
  const { socketServer, server, getTexts } = await openThread(0);
  jest.spyOn(socketServer, 'emit').mockImplementationOnce(() => {});

  server.postMessages(2);
  await advanceTime();

  expect(getTexts()).toEqual(['Message 1', 'Message 2']);
});

it('finds a lost last event at the periodic check', async () => {
  const { socketServer, server, getTexts } = await openThread(0);
  jest.spyOn(socketServer, 'emit').mockImplementationOnce(() => {});
  server.postMessage();

  await advanceTime(VERSION_CHECK_INTERVAL_MS);

  expect(getTexts()).toEqual(['Message 1']);
});

it('drops the messages that a restored backup lacks', async () => {
  const { server, getTexts } = await openThread(3);
  Object.assign(server.state, { messages: [], syncEpoch: 'restored' });

  await advanceTime(VERSION_CHECK_INTERVAL_MS);

  expect(getTexts()).toEqual([]);
});

it('discards the thread of a chat that the user was removed from while offline', async () => {
  const { socketServer, server, getThread } = await openThread(3);
  socketServer.setReachable(false);
  server.state.isMember = false;

  socketServer.setReachable(true);
  await advanceTime();

  expect(getThread()).toBeUndefined();
});

it('loads the messages that a former parent could not read once they are back', async () => {
  const { socketServer, server, sync, getThread } = await openThread(1);
  socketServer.setReachable(false);
  server.postMessages(2);
  // The server gives the reader of a kept record the current version without the later messages.
  sync.updateThread(CHAT_ID, (thread) => ({ ...thread, version: server.state.version }));
  server.postMessage(buildJoin('user-sam'));

  socketServer.setReachable(true);
  await advanceTime();

  expect(getThread()?.messages).toEqual(server.state.messages);
});

it('shows that a member joined only together with their profile', async () => {
  const { server, getThread } = await openThread(0);
  // The change of members takes a version of its own.
  server.state.version += 1;

  server.postMessage(buildJoin('user-ines'));
  expect(getThread()?.messages).toEqual([]);
  await advanceTime();

  expect(getThread()?.messages).toEqual(server.state.messages);
});

it('clears the quote of a deleted message that is outside the loaded range', async () => {
  const { server, getThread } = await openThread(200);
  server.postMessage({ replyTo: server.state.messages[0] });

  server.changeMessage(1, { text: '', isDeleted: true });

  expect(getThread()?.messages.at(-1)?.replyTo).toMatchObject({ text: '', isDeleted: true });
});

it('keeps an edit that arrives while its page is loading', async () => {
  const { server, sync, getTexts } = await openThread(60);

  const loading = sync.loadPage(CHAT_ID, 'older');
  server.changeMessage(1, { text: 'Edited' });
  await loading;
  await advanceTime();

  expect(getTexts()?.[0]).toBe('Edited');
});

it('leaves a new message out of a range in the middle of the history', async () => {
  const { server, sync, getTexts } = await openThread(500);
  await sync.loadAround(CHAT_ID, 100);

  server.postMessage();
  await advanceTime();

  expect(getTexts()?.at(-1)).toBe('Message 150');
});

it('converges whatever is lost, repeated or reordered while the user pages', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('post', 'reply', 'edit', 'older', 'newer', 'jump', 'deliver', 'repeat'),
    number: fc.integer({ min: 1, max: 120 }),
    settles: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { size: 'medium' }), async (steps) => {
    const { socketServer, server, sync, getThread, killApp } = await openThread(120);
    const deliverEvent = socketServer.emit;
    const pendingEvents: Parameters<typeof deliverEvent>[] = [];
    socketServer.emit = (...event) => void pendingEvents.push(event);

    for (const [index, { action, number, settles }] of steps.entries()) {
      const eventIndex = number % pendingEvents.length;
      const event = pendingEvents[eventIndex];
      if (action === 'post') server.postMessage();
      if (action === 'reply') server.postMessage({ replyTo: server.state.messages[number - 1] });
      if (action === 'edit') server.changeMessage(number, { text: `Edit ${index}` });
      if (action === 'older' || action === 'newer') void sync.loadPage(CHAT_ID, action);
      if (action === 'jump') void sync.loadAround(CHAT_ID, number);
      if (event && (action === 'deliver' || action === 'repeat')) deliverEvent(...event);
      if (event && action === 'deliver') pendingEvents.splice(eventIndex, 1);
      if (settles) await advanceTime();
    }
    await advanceTime(VERSION_CHECK_INTERVAL_MS);
    killApp();

    const { messages = [], hasNewer } = getThread() ?? {};
    const start = (messages[0]?.sequenceNumber ?? 1) - 1;
    const expectedTexts = server.state.messages
      .slice(start, hasNewer ? start + messages.length : undefined)
      .map(({ text, replyTo }) => [
        text,
        replyTo ? server.state.messages[replyTo.sequenceNumber - 1]?.text : undefined,
      ]);
    expect(messages.map(({ text, replyTo }) => [text, replyTo?.text])).toEqual(expectedTexts);
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
