import { act, screen } from '@testing-library/react-native';

import { chatKeys } from '../../api/chatKeys';
import { queryClient } from '../../api/queryClient';
import { RowHeader } from '../../components/thread/RowHeader';
import type { ThreadState } from '../../messaging/threadState';
import { CHAT_ID } from '../../testing/messages';
import { createThreadSetup, typeText } from '../../testing/renderThread';

// Each render of a row renders its header once.
jest.mock('../../components/thread/RowHeader', () => ({ RowHeader: jest.fn(() => null) }));

const getRowRenderCount = () => jest.mocked(RowHeader).mock.calls.length;

async function renderLoadedThread(messageCount: number) {
  const setup = createThreadSetup([], { lastReadSequenceNumber: messageCount });
  const messages = setup.server.postMessages(messageCount);
  queryClient.setQueryData<ThreadState>(chatKeys.thread(CHAT_ID), {
    messages,
    hasOlder: false,
    hasNewer: false,
    version: messageCount,
    syncEpoch: 'initial',
  });
  await setup.renderThread();
  await screen.findByText(`Message ${messageCount}`);
  return setup;
}

it('mounts fewer than 60 rows of 10,000 messages', async () => {
  await renderLoadedThread(10_000);

  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(60);
});

it('re-renders at most 2 rows for a new message', async () => {
  const { server } = await renderLoadedThread(10_000);
  jest.mocked(RowHeader).mockClear();

  act(() => void server.postMessage({ text: 'One more' }));
  await screen.findByText('One more');

  expect(getRowRenderCount()).toBeGreaterThan(0);
  expect(getRowRenderCount()).toBeLessThanOrEqual(2);
});

it('re-renders no row around the text of a streamed token', async () => {
  const { server, socketServer } = await renderLoadedThread(100);
  const reply = { authorId: null, isFromAssistant: true, status: 'pending', text: '' } as const;
  act(() => void server.postMessage(reply));
  await screen.findByRole('progressbar');
  jest.mocked(RowHeader).mockClear();

  const delta = { chatId: CHAT_ID, messageId: 'message-101', text: 'Ramen' };
  act(() => socketServer.emit('message:delta', delta));
  await screen.findByText('Ramen');

  expect(getRowRenderCount()).toBe(0);
});

it('re-renders no row for a keystroke', async () => {
  await renderLoadedThread(100);
  jest.mocked(RowHeader).mockClear();

  typeText('H');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('H');
  expect(getRowRenderCount()).toBe(0);
});
