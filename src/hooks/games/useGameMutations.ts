import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import {
  createGame,
  gameKeys,
  sendGameCommand,
  type GameCommand,
  type GameSettings,
  type GameSnapshot,
} from '../../api/games';
import { useSocket } from '../realtime/useSocket';
import { storeGame } from './gameCache';

export function useCreateGame(chatId: string) {
  const queryClient = useQueryClient();
  // A retry after a lost response reuses the id, and so receives the same game.
  const clientId = useRef<string | null>(null);
  return useMutation({
    mutationFn: async (settings: GameSettings) => {
      clientId.current ??= randomUUID();
      const snapshot = await createGame(chatId, { ...settings, clientId: clientId.current });
      clientId.current = null;
      return storeGame(queryClient, snapshot);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'game_in_progress')) {
        void queryClient.invalidateQueries({ queryKey: gameKeys.activeId(chatId) });
      }
    },
  });
}

export function useJoinGame(gameId: string) {
  const queryClient = useQueryClient();
  const socket = useSocket();
  return useMutation({
    mutationFn: async () =>
      storeGame(queryClient, await socket.request<GameSnapshot>('game:join', { gameId })),
  });
}

export function useGameCommand(game: GameSnapshot, command: GameCommand) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => storeGame(queryClient, await sendGameCommand(game, command)),
  });
}
