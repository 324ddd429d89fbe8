import { useMutation } from '@tanstack/react-query';

import { api, type Schemas } from '../../api/client';

export type ReportTarget =
  | { chatId: string; messageId: string }
  | { chatId: string; caseId: string; userId: string }
  | { userId: string };

function postReport(target: ReportTarget, body: Schemas['NewReport']) {
  if ('messageId' in target) {
    return api.post('/api/v1/chats/{chat_id}/messages/{message_id}/reports', {
      path: { chat_id: target.chatId, message_id: target.messageId },
      body,
    });
  }
  if ('caseId' in target) {
    return api.post('/api/v1/chats/{chat_id}/cases/{case_id}/sides/{user_id}/reports', {
      path: { chat_id: target.chatId, case_id: target.caseId, user_id: target.userId },
      body,
    });
  }
  return api.post('/api/v1/users/{user_id}/reports', { path: { user_id: target.userId }, body });
}

export function useSendReport(target: ReportTarget) {
  return useMutation({ mutationFn: (body: Schemas['NewReport']) => postReport(target, body) });
}
