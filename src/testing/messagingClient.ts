import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { createMemorySocketServer } from '../../dev/memorySocketServer';
import { createSocketClient } from '../api/socket';
import { createMessagingClient } from '../messaging/messagingClient';
import type { KeyValueStorage } from '../messaging/outboxStorage';
import { createFakeChatServer } from './fakeChatServer';

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()].sort(),
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Lets pending promises and timers up to `durationMs` run. Requires jest's fake timers. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** A device and its server. Each `launchApp` is a new process with the device's storage. */
export function createMessagingSetup() {
  const socketServer = createMemorySocketServer();
  const server = createFakeChatServer(socketServer);
  const storage = createMemoryStorage();

  async function launchApp(userId = 'user-sam') {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    const socket = createSocketClient(socketServer.transport);
    const client = createMessagingClient({
      userId,
      socket,
      storage,
      queryClient,
      api: server.api,
      createClientId: randomUUID,
    });
    const stopClient = client.start();
    socket.connect();
    await advanceTime();
    return { ...client, queryClient, killApp: () => [stopClient(), socket.disconnect()] };
  }

  return { socketServer, server, storage, launchApp };
}
