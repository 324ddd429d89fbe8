import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { GameSnapshot } from '../src/api/games';
import type { Device } from './device';
import { retryRequest, waitUntilPasses } from './waiting';

export interface GameSeries {
  devices: Device[];
  /** If false, nobody acts or reads the game, so only its deadline jobs can advance it. */
  isAttended: boolean;
  shouldContinue(): boolean;
}

async function startGame(devices: Device[], rounds: number): Promise<GameSnapshot> {
  const { api, chatId } = devices[0]!;
  const body = { clientId: randomUUID(), type: 'trivia', rounds, timerSeconds: 30 } as const;
  const game = await retryRequest(() =>
    api.post('/api/v1/chats/{chat_id}/games', { path: { chat_id: chatId }, body }),
  );
  for (const { socket } of devices) {
    await retryRequest(() => socket.request('game:join', { gameId: game.id }));
  }
  const path = { chat_id: chatId, game_id: game.id };
  await retryRequest(async () => {
    const { state } = await api.get('/api/v1/chats/{chat_id}/games/{game_id}', { path });
    if (state === 'lobby')
      await api.post('/api/v1/chats/{chat_id}/games/{game_id}/start', { path });
  });
  return game;
}

async function playStep(devices: Device[], gameId: string): Promise<void> {
  const { api, chatId } = devices[0]!;
  const { state, step, players } = await api.get('/api/v1/chats/{chat_id}/games/{game_id}', {
    path: { chat_id: chatId, game_id: gameId },
  });
  const action = state === 'reveal' ? { isReady: true } : { optionIndex: 0 };
  for (const { socket, userId } of devices) {
    if (players.some((player) => player.id === userId && player.isPending)) {
      await socket.request('game:answer', { gameId, clientId: randomUUID(), step, action });
    }
  }
}

/** Plays one game after another, and rejects unless each ends with one result per player. */
export async function playGames(series: GameSeries): Promise<number> {
  const { devices, isAttended, shouldContinue } = series;
  const { api, chatId } = devices[0]!;
  let gameCount = 0;
  do {
    const game = await startGame(devices, isAttended ? 4 : 1);
    gameCount += 1;
    await waitUntilPasses(async () => {
      if (isAttended) await playStep(devices, game.id);
      const { entries } = await api.get('/api/v1/chats/{chat_id}/leaderboard', {
        path: { chat_id: chatId },
      });
      assert.deepEqual(
        entries.map((entry) => entry.gameCount),
        devices.map(() => gameCount),
      );
    });
  } while (shouldContinue());
  return gameCount;
}
