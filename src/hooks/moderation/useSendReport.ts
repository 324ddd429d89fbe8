import { useMutation } from '@tanstack/react-query';

import { api, type Schemas } from '../../api/client';

export type ReportTarget = { chatId: string; messageId: string } | { userId: string };

export function useSendReport(target: ReportTarget) {
  return useMutation({
    mutationFn: (body: Schemas['NewReport']) =>
      'messageId' in target
        ? api.post('/api/v1/chats/{chat_id}/messages/{message_id}/reports', {
            path: { chat_id: target.chatId, message_id: target.messageId },
            body,
          })
        : api.post('/api/v1/users/{user_id}/reports', { path: { user_id: target.userId }, body }),
  });
}
