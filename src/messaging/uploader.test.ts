import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import { CHAT_ID } from '../testing/messages';
import { advanceTime, createMessagingSetup } from '../testing/messagingClient';
import type { OutboxEntry } from './outbox';
import { MAX_UPLOAD_ATTEMPTS, startUploader, UPLOAD_RETRY_DELAY_MS } from './uploader';

const NETWORK_ERROR = new ApiError({ code: 'network', message: 'Network Error' });
const neverSettle = () => new Promise<string>(() => {});

function createUploadSetup() {
  const setup = createMessagingSetup();
  const uploadEntry = jest.fn(
    async (entry: OutboxEntry, _signal: AbortSignal) => `id-${entry.upload?.fileName}`,
  );
  const deleteFile = jest.fn();
  const connection = createStore(() => ({ isConnected: true }));
  const socket = {
    isConnected: () => connection.getState().isConnected,
    subscribeToConnection: connection.subscribe,
  };

  async function launchApp() {
    const { outbox, killApp } = await setup.launchApp();
    const stopUploader = startUploader({ outbox, socket, uploadEntry, deleteFile });
    return {
      outbox,
      killApp: () => [stopUploader(), killApp()],
      addFile: (fileName: string) =>
        outbox.add({
          chatId: CHAT_ID,
          status: 'uploading',
          content: { text: '' },
          upload: { kind: 'file', fileName, byteCount: 1 },
        }),
    };
  }

  const getSentAttachmentIds = () =>
    setup.socketServer.receivedEvents.map(
      ({ payload }) => (payload as OutboxEntry['content']).attachmentId,
    );

  return { ...setup, connection, uploadEntry, deleteFile, launchApp, getSentAttachmentIds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends files in order although the first is slower', async () => {
  const { launchApp, uploadEntry, getSentAttachmentIds } = createUploadSetup();
  uploadEntry.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 500, 'id-a')),
  );
  const { addFile } = await launchApp();

  addFile('a');
  addFile('b');
  await advanceTime(500);

  expect(getSentAttachmentIds()).toEqual(['id-a', 'id-b']);
});

it('deletes the local file once its message is sent', async () => {
  const { launchApp, deleteFile } = createUploadSetup();
  const clientId = (await launchApp()).addFile('a');

  await advanceTime();

  expect(deleteFile.mock.calls).toEqual([[clientId]]);
});

it('does not hold up a text message', async () => {
  const { launchApp, uploadEntry, server } = createUploadSetup();
  uploadEntry.mockImplementation(neverSettle);
  const { addFile, outbox } = await launchApp();

  addFile('a');
  outbox.add({ chatId: CHAT_ID, content: { text: 'Hello' } });
  await advanceTime();

  expect(server.state.messages.map(({ text }) => text)).toEqual(['Hello']);
});

it('uploads an interrupted file after a restart', async () => {
  const { launchApp, uploadEntry, getSentAttachmentIds } = createUploadSetup();
  uploadEntry.mockImplementationOnce(neverSettle);
  const firstRun = await launchApp();
  firstRun.addFile('a');
  await advanceTime();
  firstRun.killApp();

  await launchApp();
  await advanceTime();

  expect(getSentAttachmentIds()).toEqual(['id-a']);
});

it('uploads only once the connection is back', async () => {
  const { launchApp, connection, uploadEntry, getSentAttachmentIds } = createUploadSetup();
  connection.setState({ isConnected: false });
  (await launchApp()).addFile('a');
  await advanceTime(600_000);
  expect(uploadEntry).not.toHaveBeenCalled();

  connection.setState({ isConnected: true });
  await advanceTime();

  expect(getSentAttachmentIds()).toEqual(['id-a']);
});

it('aborts the upload of a removed entry and continues with the next', async () => {
  const { launchApp, uploadEntry, getSentAttachmentIds } = createUploadSetup();
  uploadEntry.mockImplementationOnce(
    (_entry, signal) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const { addFile, outbox } = await launchApp();
  const clientId = addFile('a');
  addFile('b');

  outbox.remove(clientId);
  await advanceTime();

  expect(getSentAttachmentIds()).toEqual(['id-b']);
});

it('retries after a network error', async () => {
  const { launchApp, uploadEntry, getSentAttachmentIds } = createUploadSetup();
  uploadEntry.mockRejectedValueOnce(NETWORK_ERROR);
  (await launchApp()).addFile('a');

  await advanceTime(UPLOAD_RETRY_DELAY_MS);

  expect(getSentAttachmentIds()).toEqual(['id-a']);
});

it('marks the entry failed after the last attempt', async () => {
  const { launchApp, uploadEntry } = createUploadSetup();
  uploadEntry.mockRejectedValue(NETWORK_ERROR);
  const { addFile, outbox } = await launchApp();

  addFile('a');
  await advanceTime(60_000);

  expect(uploadEntry).toHaveBeenCalledTimes(MAX_UPLOAD_ATTEMPTS);
  expect(outbox.store.getState().entries).toMatchObject([{ status: 'failed' }]);
});

it('marks a refused file failed and sends the next', async () => {
  const { launchApp, uploadEntry, getSentAttachmentIds } = createUploadSetup();
  uploadEntry.mockRejectedValueOnce(new ApiError({ code: 'too_many_pixels', message: '' }, 413));
  const { addFile, outbox } = await launchApp();

  addFile('a');
  addFile('b');
  await advanceTime();

  expect(getSentAttachmentIds()).toEqual(['id-b']);
  expect(outbox.store.getState().entries).toMatchObject([{ errorCode: 'too_many_pixels' }]);
});
