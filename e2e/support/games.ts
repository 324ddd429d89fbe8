import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/schema';
import { createChat, emitEvent } from './chats';
import { createUser, type TestUser } from './users';

type Schemas = components['schemas'];
type Game = Schemas['Game'];

export interface Lobby {
  game: Game;
  users: TestUser[];
  /** The link path of the game's screen. */
  path: string;
}

/** Opens the lobby of a game, of one round by default, with `user` as its only player. */
export function createGame(
  user: TestUser,
  chatId: string,
  settings: Partial<Schemas['NewGame']> & Pick<Game, 'type'>,
): Promise<Game> {
  return user.api.post('/api/v1/chats/{chat_id}/games', {
    path: { chat_id: chatId },
    body: { clientId: randomUUID(), rounds: 1, ...settings },
  });
}

/** Creates a chat of new users who have all joined a one-round game. */
export async function createLobby(
  type: Game['type'],
  names: string[],
  settings: Partial<Schemas['NewGame']> = {},
): Promise<Lobby> {
  const [owner, ...members] = await Promise.all(names.map((name) => createUser(name)));
  if (!owner) throw new Error('names must not be empty');
  const chat = await createChat(owner, members);
  const game = await createGame(owner, chat.id, { type, ...settings });
  for (const member of members) await emitEvent(member, 'game:join', { gameId: game.id });
  return { game, users: [owner, ...members], path: `/chats/${chat.id}/games/${game.id}` };
}

export function readGame(user: TestUser, game: Game): Promise<Game> {
  const path = { chat_id: game.chatId, game_id: game.id };
  return user.api.get('/api/v1/chats/{chat_id}/games/{game_id}', { path });
}

export function sendGameCommand(
  user: TestUser,
  game: Game,
  command: 'start' | 'leave' | 'end',
): Promise<Game> {
  const path = { chat_id: game.chatId, game_id: game.id };
  return user.api.post(`/api/v1/chats/{chat_id}/games/{game_id}/${command}`, { path });
}

export function startGame(user: TestUser, game: Game): Promise<Game> {
  return sendGameCommand(user, game, 'start');
}

/** Sends `action` for the current step, without a browser. */
export async function submitAction(user: TestUser, game: Game, action: Schemas['GameAction']) {
  const { step } = await readGame(user, game);
  await emitEvent(user, 'game:answer', { gameId: game.id, clientId: randomUUID(), step, action });
}
