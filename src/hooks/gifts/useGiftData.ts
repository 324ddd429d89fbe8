import { useQuery, useQueryClient } from '@tanstack/react-query';

import { createGiftsApi, giftKeys, type Currency, type GiftBoard } from '../../api/gifts';
import type { Chat } from '../../api/messages';
import { useInvalidateOnConnect } from '../realtime/useInvalidateOnConnect';
import { useServerEvent } from '../realtime/useServerEvent';
import { useChatQuery } from '../thread/useChatQuery';

export interface GiftData {
  chat: Chat;
  board: GiftBoard;
  currencies: Currency[];
}

/** The queries that every gift screen needs, combined in the shape that `QueryState` takes. */
export function useGiftData(chatId: string) {
  const gifts = createGiftsApi(chatId);
  const chatQuery = useChatQuery(chatId);
  const boardQuery = useQuery({
    queryKey: giftKeys.board(chatId),
    queryFn: ({ signal }) => gifts.fetchBoard(signal),
  });
  const currenciesQuery = useQuery({
    queryKey: giftKeys.currencies,
    queryFn: gifts.fetchCurrencies,
    staleTime: 24 * 60 * 60 * 1000,
  });
  const queries = [chatQuery, boardQuery, currenciesQuery];
  const { error, fetchStatus } = queries.find((query) => !query.data) ?? boardQuery;
  const [chat, board, currencies] = [chatQuery.data, boardQuery.data, currenciesQuery.data];
  return {
    data: chat && board && currencies && { chat, board, currencies },
    error,
    fetchStatus,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Refetches a chat's gifts when they change, when its members change, and after a reconnect. */
export function useGiftEvents(): void {
  const queryClient = useQueryClient();
  const refetchBoard = (event: { chatId: string }) =>
    void queryClient.invalidateQueries({ queryKey: giftKeys.board(event.chatId) });

  useServerEvent('gifts:update', refetchBoard);
  useServerEvent('chat:update', refetchBoard);
  useInvalidateOnConnect(giftKeys.boards);
}
