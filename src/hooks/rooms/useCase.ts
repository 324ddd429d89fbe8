import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../api/client';
import type { Chat } from '../../api/messages';
import { roomKeys } from '../../api/rooms';

export function useCaseQuery(chatId: string, caseId: string) {
  return useQuery({
    queryKey: roomKeys.case(chatId, caseId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/cases/{case_id}', {
        path: { chat_id: chatId, case_id: caseId },
        signal,
      }),
  });
}

export function useOpenCase(chat: Chat) {
  const query = useQuery({
    queryKey: roomKeys.openCase(chat.id),
    queryFn:
      chat.roomType === 'settle'
        ? () => api.get('/api/v1/chats/{chat_id}/open-case', { path: { chat_id: chat.id } })
        : skipToken,
  });
  return chat.roomType === 'settle' ? query.data?.case : null;
}

export function useCaseMutations(chatId: string, caseId: string) {
  const queryClient = useQueryClient();
  const path = { chat_id: chatId, case_id: caseId };
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: roomKeys.cases(chatId) });
  const submitSide = useMutation({
    mutationFn: (statement: string) =>
      api.put('/api/v1/chats/{chat_id}/cases/{case_id}/side', { path, body: { statement } }),
    onSuccess,
  });
  const leaveCase = useMutation({
    mutationFn: () => api.delete('/api/v1/chats/{chat_id}/cases/{case_id}/side', { path }),
    onSuccess,
  });
  const withdrawCase = useMutation({
    mutationFn: () => api.post('/api/v1/chats/{chat_id}/cases/{case_id}/withdraw', { path }),
    onSuccess,
  });
  return { submitSide, leaveCase, withdrawCase };
}
