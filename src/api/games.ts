import { api, type Schemas } from './client';

export type GameSnapshot = Schemas['Game'];
export type GameType = GameSnapshot['type'];
export type GamePlayer = Schemas['GamePlayer'];
export type GameAction = Schemas['GameAction'];
export type GameSettings = Omit<Schemas['NewGame'], 'clientId'>;
export type GameViews = Required<Schemas['GameViews']>;
export type GameCommand = 'start' | 'leave' | 'end';

export interface Game extends GameSnapshot {
  /** The server's clock minus this device's, measured when the snapshot arrived. */
  clockOffsetMs: number;
}

export interface Countdown {
  /** The deadline on this device's clock. */
  endsAt: number;
  durationMs: number;
}

export const gameKeys = {
  all: ['games'] as const,
  detail: (gameId: string) => ['games', 'detail', gameId] as const,
  activeId: (chatId: string) => ['games', 'activeId', chatId] as const,
  leaderboard: (chatId: string) => ['games', 'leaderboard', chatId] as const,
};

export function isGameOver(game: GameSnapshot): boolean {
  return game.state === 'finished' || game.state === 'abandoned';
}

export function getCountdown(game: Game): Countdown | null {
  if (!game.deadlineAt || !game.phaseStartedAt) return null;
  const deadline = Date.parse(game.deadlineAt);
  return {
    endsAt: deadline - game.clockOffsetMs,
    durationMs: deadline - Date.parse(game.phaseStartedAt),
  };
}

export function fetchGame(chatId: string, gameId: string, signal?: AbortSignal) {
  const path = { chat_id: chatId, game_id: gameId };
  return api.get('/api/v1/chats/{chat_id}/games/{game_id}', { path, signal });
}

export function fetchActiveGame(chatId: string, signal?: AbortSignal) {
  return api.get('/api/v1/chats/{chat_id}/active-game', { path: { chat_id: chatId }, signal });
}

export function fetchLeaderboard(chatId: string, signal?: AbortSignal) {
  return api.get('/api/v1/chats/{chat_id}/leaderboard', { path: { chat_id: chatId }, signal });
}

export function createGame(chatId: string, body: Schemas['NewGame']) {
  return api.post('/api/v1/chats/{chat_id}/games', { path: { chat_id: chatId }, body });
}

export function sendGameCommand(game: GameSnapshot, command: GameCommand) {
  const path = { chat_id: game.chatId, game_id: game.id };
  return api.post(`/api/v1/chats/{chat_id}/games/{game_id}/${command}`, { path });
}
