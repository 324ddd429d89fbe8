import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import type { components } from '../../src/api/schema';
import { runSql } from './database';
import { getServerAddresses } from './server';
import type { TestUser } from './users';

type Schemas = components['schemas'];
type ClientEvents = Schemas['ClientEvents'];
type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: unknown };

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** Creates a chat of `owner` and `members` with an empty thread. */
export async function createChat(
  owner: TestUser,
  members: TestUser[] = [],
  fields: Partial<Schemas['NewChat']> = {},
): Promise<Schemas['Chat']> {
  const { id } = await owner.api.post('/api/v1/chats', {
    body: { clientId: randomUUID(), name: 'Friday crew', roomType: 'general', ...fields },
  });
  for (const member of members) {
    await axios.post(`${getServerAddresses().appUrl}/test/chats/${id}/members/${member.id}`);
  }
  return owner.api.get('/api/v1/chats/{chat_id}', { path: { chat_id: id } });
}

/** Returns the id of the oldest chat called `name`, which for a demo chat is the seeded one. */
export async function findChatId(name: string): Promise<string> {
  const [chat] = await runSql<{ id: string }>(
    'SELECT id FROM chats WHERE name = $1 ORDER BY created_at LIMIT 1',
    [name],
  );
  if (!chat) throw new Error(`No chat is named "${name}"`);
  return chat.id;
}

/** Emits one socket event as `user`. Returns the acknowledged data, or throws the refusal. */
export async function emitEvent<
  Data = unknown,
  Name extends keyof ClientEvents = keyof ClientEvents,
>(user: TestUser, name: Name, payload: ClientEvents[Name]): Promise<Data> {
  const socket = io(getServerAddresses().appUrl, {
    auth: { token: user.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    const acknowledgement: Acknowledgement<Data> = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(name as string, payload);
    if (acknowledgement.ok) return acknowledgement.data;
    throw new Error(`The server refused ${name}: ${JSON.stringify(acknowledgement.error)}`);
  } finally {
    socket.close();
  }
}

export function sendMessage(
  author: TestUser,
  chatId: string,
  text: string,
  fields: Partial<ClientEvents['message:send']> = {},
): Promise<Schemas['Message']> {
  return emitEvent(author, 'message:send', { chatId, clientId: randomUUID(), text, ...fields });
}
