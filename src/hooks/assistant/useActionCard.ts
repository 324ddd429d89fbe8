import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { assistantKeys, type ActionCard } from '../../api/assistant';
import { api } from '../../api/client';

export function useActionCardQuery(chatId: string, cardId: string) {
  return useQuery({
    queryKey: assistantKeys.actionCard(cardId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/action-cards/{card_id}', {
        path: { chat_id: chatId, card_id: cardId },
        signal,
      }),
  });
}

export function useAcceptActionCard({ id, chatId }: ActionCard) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.post('/api/v1/chats/{chat_id}/action-cards/{card_id}/accept', {
        path: { chat_id: chatId, card_id: id },
      }),
    onSuccess: (card) => queryClient.setQueryData(assistantKeys.actionCard(id), card),
  });
}
