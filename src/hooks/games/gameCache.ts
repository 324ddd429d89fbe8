import type { QueryClient } from '@tanstack/react-query';

import { gameKeys, isGameOver, type Game, type GameSnapshot } from '../../api/games';

/** Stores `snapshot` unless a newer one is cached, and returns the cached game. */
export function storeGame(queryClient: QueryClient, snapshot: GameSnapshot): Game {
  const cachedGame = queryClient.getQueryData<Game>(gameKeys.detail(snapshot.id));
  if (cachedGame && cachedGame.version > snapshot.version) return cachedGame;

  const game = { ...snapshot, clockOffsetMs: Date.parse(snapshot.serverTime) - Date.now() };
  queryClient.setQueryData(gameKeys.detail(game.id), game);
  const activeIdKey = gameKeys.activeId(game.chatId);
  if (!isGameOver(game)) {
    queryClient.setQueryData(activeIdKey, game.id);
  } else if (queryClient.getQueryData(activeIdKey) === game.id) {
    queryClient.setQueryData(activeIdKey, null);
  }
  return game;
}
