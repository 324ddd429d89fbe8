import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import { createMemorySocketServer } from '../../dev/memorySocketServer';
import { createSocketClient } from '../api/socket';
import { createMessagingClient } from '../messaging/messagingClient';
import { createFakeChatServer } from './fakeChatServer';
import { createMemoryStorage } from './memoryStorage';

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
