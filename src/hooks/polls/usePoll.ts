import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { api, type Schemas } from '../../api/client';
import { pollKeys, type Poll } from '../../api/polls';
import { useInvalidateOnConnect } from '../realtime/useInvalidateOnConnect';
import { useServerEvent } from '../realtime/useServerEvent';

/** Responses and events can arrive out of order, so the higher `version` is kept. */
function getNewestPoll(queryClient: QueryClient, poll: Poll): Poll {
  const cachedPoll = queryClient.getQueryData<Poll>(pollKeys.poll(poll.id));
  return cachedPoll && cachedPoll.version > poll.version ? cachedPoll : poll;
}

function useStorePoll() {
  const queryClient = useQueryClient();
  return (poll: Poll) => {
    queryClient.setQueryData(pollKeys.poll(poll.id), getNewestPoll(queryClient, poll));
  };
}

export function usePollEvents(): void {
  const queryClient = useQueryClient();
  useInvalidateOnConnect(pollKeys.all);
  useServerEvent('poll:update', useStorePoll());
  useServerEvent('timeSearch:update', ({ id }) => {
    void queryClient.invalidateQueries({ queryKey: pollKeys.timeSearch(id) });
  });
}

export function usePollQuery(chatId: string, pollId: string) {
  return useQuery({
    queryKey: pollKeys.poll(pollId),
    queryFn: async ({ client, signal }) => {
      const path = { chat_id: chatId, poll_id: pollId };
      const poll = await api.get('/api/v1/chats/{chat_id}/polls/{poll_id}', { path, signal });
      return getNewestPoll(client, poll);
    },
  });
}

export function useCreatePoll(chatId: string) {
  return useMutation({
    mutationFn: (body: Schemas['NewPoll']) =>
      api.post('/api/v1/chats/{chat_id}/polls', { path: { chat_id: chatId }, body }),
    onSuccess: useStorePoll(),
  });
}

export function useClosePoll({ id, chatId }: Poll) {
  return useMutation({
    mutationFn: () =>
      api.post('/api/v1/chats/{chat_id}/polls/{poll_id}/close', {
        path: { chat_id: chatId, poll_id: id },
      }),
    onSuccess: useStorePoll(),
  });
}

/** The user's choice, which includes a vote that is still being saved, and a way to change it. */
export function useBallot(poll: Poll, userId: string) {
  const setVotes = useMutation({
    mutationFn: (optionIds: string[]) =>
      api.put('/api/v1/chats/{chat_id}/polls/{poll_id}/votes', {
        path: { chat_id: poll.chatId, poll_id: poll.id },
        body: { optionIds },
      }),
    // Mutations with one scope run in order, so the last tap is the one that is stored.
    scope: { id: `ballot:${poll.id}` },
    onSuccess: useStorePoll(),
  });
  const selectedIds = setVotes.isPending
    ? setVotes.variables
    : poll.options.filter(({ voterIds }) => voterIds.includes(userId)).map(({ id }) => id);

  const toggleOption = (optionId: string) => {
    const keptIds = poll.allowsMultiple ? selectedIds.filter((id) => id !== optionId) : [];
    setVotes.mutate(selectedIds.includes(optionId) ? keptIds : [...keptIds, optionId]);
  };
  return { selectedIds, toggleOption };
}
