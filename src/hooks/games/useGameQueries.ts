import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  fetchActiveGame,
  fetchGame,
  fetchLeaderboard,
  gameKeys,
  getCountdown,
  isGameOver,
  type Game,
} from '../../api/games';
import { storeGame } from './gameCache';

const MISSED_EVENT_DELAY_MS = 1500;
const IDLE_REFETCH_INTERVAL_MS = 15_000;

/** Schedules a read just after the deadline. It only happens if no event arrives first. */
function getRefetchInterval(game: Game | undefined, hasFailed: boolean): number | false {
  if (!game || isGameOver(game)) return false;
  const countdown = getCountdown(game);
  if (!countdown || hasFailed) return IDLE_REFETCH_INTERVAL_MS;
  return Math.max(0, countdown.endsAt - Date.now()) + MISSED_EVENT_DELAY_MS;
}

export function useGameQuery(chatId: string, gameId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: gameKeys.detail(gameId),
    queryFn: async ({ signal }) => storeGame(queryClient, await fetchGame(chatId, gameId, signal)),
    staleTime: ({ state }) => (state.data && isGameOver(state.data) ? Infinity : 0),
    refetchInterval: ({ state }) => getRefetchInterval(state.data, state.status === 'error'),
  });
}

export function useActiveGameId(chatId: string): string | null {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: gameKeys.activeId(chatId),
    queryFn: async ({ signal }) => {
      const { game } = await fetchActiveGame(chatId, signal);
      return game && !isGameOver(storeGame(queryClient, game)) ? game.id : null;
    },
  });
  return data ?? null;
}

export function useLeaderboardQuery(chatId: string) {
  return useQuery({
    queryKey: gameKeys.leaderboard(chatId),
    queryFn: ({ signal }) => fetchLeaderboard(chatId, signal),
    staleTime: 0,
  });
}
