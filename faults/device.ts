import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { randomUUID } from 'node:crypto';

import type { ApiError } from '../src/api/ApiError';
import { chatKeys } from '../src/api/chatKeys';
import { createApi } from '../src/api/createApi';
import { createHttpClient } from '../src/api/createHttpClient';
import type { Message } from '../src/api/messages';
import { createSocketClient, type SocketClient } from '../src/api/socket';
import { createSocketIoTransport } from '../src/api/socketTransport';
import { createSyncApi } from '../src/api/syncApi';
import { createMessagingClient } from '../src/messaging/messagingClient';
import { createMemoryStorage } from '../src/testing/memoryStorage';
import type { Member } from './deployment';

export type Device = Awaited<ReturnType<typeof openDevice>>;

/** The app's clients, outbox and sync for one member, with the chats list and a thread open. */
export async function openDevice(url: string, chatId: string, { userId, token }: Member) {
  const errorCodes: string[] = [];
  const acknowledgedMessages: Message[] = [];
  const getToken = () => token;
  const onUnauthorized = () => errorCodes.push('unauthorized');

  function recordError(error: ApiError): never {
    errorCodes.push(error.code);
    throw error;
  }

  const httpClient = createHttpClient({ getBaseUrl: () => url, getToken, onUnauthorized });
  httpClient.interceptors.response.use(undefined, recordError);
  const api = createApi(httpClient);

  const appSocket = createSocketClient(createSocketIoTransport({ url, getToken }), onUnauthorized);
  const socket: SocketClient = {
    ...appSocket,
    async request<Data>(...event: Parameters<SocketClient['request']>) {
      const data = await appSocket.request<Data>(...event).catch(recordError);
      if (event[0] === 'message:send') acknowledgedMessages.push(data as Message);
      return data;
    },
  };

  const queryClient = new QueryClient();
  const messaging = createMessagingClient({
    userId,
    socket,
    queryClient,
    api: createSyncApi(api),
    storage: createMemoryStorage(),
    createClientId: randomUUID,
  });
  await queryClient.fetchQuery({
    queryKey: chatKeys.thread(chatId),
    queryFn: () => messaging.sync.fetchLatest(chatId),
  });
  const closeList = new QueryObserver(queryClient, {
    queryKey: chatKeys.list,
    queryFn: () => api.get('/api/v1/chats'),
  }).subscribe(() => {});
  const stopMessaging = messaging.start();
  socket.connect();

  return {
    userId,
    chatId,
    api,
    socket,
    queryClient,
    outbox: messaging.outbox,
    errorCodes,
    acknowledgedMessages,
    /** The texts that were put in the outbox, in order. */
    sentTexts: [] as string[],
    close(): void {
      stopMessaging();
      closeList();
      socket.disconnect();
    },
  };
}

/** Returns the whole thread from the server, oldest message first. */
export async function fetchThread({ api, chatId }: Device): Promise<Message[]> {
  const messages: Message[] = [];
  for (;;) {
    const page = await api.get('/api/v1/chats/{chat_id}/messages', {
      path: { chat_id: chatId },
      query: { after: messages.at(-1)?.sequenceNumber ?? 0, limit: 200 },
    });
    messages.push(...page.messages);
    if (!page.hasMore) return messages;
  }
}
