import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createGiftsApi, giftKeys, type GiftsApi } from '../../api/gifts';

/** A change to a chat's gifts. It stays pending until the refetched board shows the outcome. */
export function useGiftMutation<Variables = void>(
  chatId: string,
  sendRequest: (gifts: GiftsApi, variables: Variables) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  const refetchBoard = () => queryClient.invalidateQueries({ queryKey: giftKeys.board(chatId) });
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(createGiftsApi(chatId), variables),
    onSuccess: refetchBoard,
    // Not awaited, because a refetch is paused while the device is offline.
    onError: () => void refetchBoard(),
  });
}
