import type { SyncApi } from '../messaging/threadSync';
import type { createApi } from './createApi';

export function createSyncApi(api: ReturnType<typeof createApi>): SyncApi {
  return {
    fetchPage: (chatId, query) =>
      api.get('/api/v1/chats/{chat_id}/messages', { path: { chat_id: chatId }, query }),
    fetchChanges: (chatId, after) =>
      api.get('/api/v1/chats/{chat_id}/changes', { path: { chat_id: chatId }, query: { after } }),
    fetchVersions: () => api.get('/api/v1/chats/versions'),
    markRead: (chatId, sequenceNumber) =>
      api.post('/api/v1/chats/{chat_id}/read', {
        path: { chat_id: chatId },
        body: { sequenceNumber },
      }),
  };
}
