import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/client';
import { pollKeys, type TimeSearch } from '../../api/polls';
import { requestConfirmation } from '../../stores/confirmationStore';

export function useTimeSearchQuery(chatId: string, searchId: string) {
  return useQuery({
    queryKey: pollKeys.timeSearch(searchId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/time-searches/{search_id}', {
        path: { chat_id: chatId, search_id: searchId },
        signal,
      }),
  });
}

/** Returns a function that asks for confirmation, then posts a Find a time card. */
export function useStartTimeSearch(chatId: string) {
  const { t } = useTranslation('actions');
  const createSearch = useMutation({
    mutationFn: (clientId: string) =>
      api.post('/api/v1/chats/{chat_id}/time-searches', {
        path: { chat_id: chatId },
        body: { clientId },
      }),
  });
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('timeSearch.confirmTitle'),
      message: t('timeSearch.confirmMessage'),
      confirmLabel: t('timeSearch.confirm'),
    });
    if (isConfirmed) createSearch.mutate(randomUUID());
  };
}

export function useTimeSearchMutations({ id, chatId }: TimeSearch) {
  const queryClient = useQueryClient();
  const path = { chat_id: chatId, search_id: id };
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: pollKeys.timeSearch(id) });
  const setParticipation = useMutation({
    mutationFn: (isParticipating: boolean) =>
      api.put('/api/v1/chats/{chat_id}/time-searches/{search_id}/participation', {
        path,
        body: { isParticipating },
      }),
    onSuccess,
  });
  const startPoll = useMutation({
    mutationFn: () => api.post('/api/v1/chats/{chat_id}/time-searches/{search_id}/poll', { path }),
    onSuccess,
  });
  return { setParticipation, startPoll };
}
