import { dehydrate, QueryClient } from '@tanstack/react-query';

import { chatKeys } from '../api/chatKeys';
import { buildMessage } from '../testing/messages';
import { limitPersistedThreads } from './limitPersistedThreads';

function persistThreads(threadCount: number, text: string) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const messages = Array.from({ length: 200 }, (_, index) => buildMessage(index + 1, { text }));
  for (let index = 0; index < threadCount; index += 1) {
    const thread = { messages, hasOlder: false, hasNewer: false };
    queryClient.setQueryData(chatKeys.thread(`chat-${index}`), thread, { updatedAt: index + 1 });
  }
  return limitPersistedThreads({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });
}

it('stores the latest 50 messages and notes that older ones exist', () => {
  const [query] = persistThreads(1, 'Hi').clientState.queries;

  expect(query?.state.data).toMatchObject({
    messages: Array.from({ length: 50 }, (_, index) => ({ sequenceNumber: 151 + index })),
    hasOlder: true,
  });
});

it('keeps only the most recent thread when two would exceed the size limit', () => {
  const { queries } = persistThreads(100, 'x'.repeat(8000)).clientState;

  expect(queries.map((query) => query.queryKey)).toEqual([chatKeys.thread('chat-99')]);
});
