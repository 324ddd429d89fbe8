import { queryOptions } from '@tanstack/react-query';

import { api, type Schemas } from './client';

const CONTENT_STALE_TIME_MS = 24 * 60 * 60 * 1000;

export const hostContentQuery = queryOptions({
  queryKey: ['hostMode', 'content'],
  queryFn: ({ signal }) => api.get('/api/v1/host-mode/content', { signal }),
  staleTime: CONTENT_STALE_TIME_MS,
});

export function buildHostResultQuery(chatId: string, resultId: string) {
  return queryOptions({
    queryKey: ['hostMode', 'result', resultId],
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/host-mode-results/{result_id}', {
        path: { chat_id: chatId, result_id: resultId },
        signal,
      }),
    staleTime: Infinity,
  });
}

export function postHostResult(chatId: string, body: Schemas['NewHostModeResult']) {
  return api.post('/api/v1/chats/{chat_id}/host-mode-results', { path: { chat_id: chatId }, body });
}
