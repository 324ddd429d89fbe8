import type { QueryClient } from '@tanstack/react-query';

import type { ApiError } from '../api/ApiError';
import { chatKeys } from '../api/chatKeys';
import type { Message } from '../api/messages';
import type { SocketClient } from '../api/socket';
import { createLogger } from '../utils/logger';
import { createChatCache } from './chatCache';
import { coalesceCalls } from './coalesceCalls';
import { createOutbox, type Outbox } from './outbox';
import { createOutboxStorage, type KeyValueStorage } from './outboxStorage';
import { createThreadSync, type SyncApi, type ThreadSync } from './threadSync';

export interface MessagingDependencies {
  userId: string;
  socket: SocketClient;
  api: SyncApi;
  storage: KeyValueStorage;
  queryClient: QueryClient;
  createClientId(): string;
  onSendRefused?(error: ApiError): void;
  onChatDiscarded?(chatId: string): void;
}

export interface MessagingClient {
  outbox: Outbox;
  sync: ThreadSync;
  markRead(chatId: string, sequenceNumber: number): Promise<void>;
  /** Subscribes to the socket and restores the outbox. Returns the function that stops both. */
  start(): () => void;
}

export const VERSION_CHECK_INTERVAL_MS = 30_000;

const logger = createLogger('messaging');

/** One account's outbox and sync. Nothing in this directory imports React or a native module. */
export function createMessagingClient(dependencies: MessagingDependencies): MessagingClient {
  const { userId, socket, api, queryClient } = dependencies;
  const chatCache = createChatCache(queryClient, userId);
  const sync = createThreadSync({
    userId,
    api,
    queryClient,
    chatCache,
    listUnsentChatIds: () => outbox.store.getState().entries.map(({ chatId }) => chatId),
    onChatDiscarded: (chatId) => {
      outbox.removeChat(chatId);
      dependencies.onChatDiscarded?.(chatId);
    },
  });
  const outbox: Outbox = createOutbox({
    socket,
    storage: createOutboxStorage(dependencies.storage, userId),
    createClientId: dependencies.createClientId,
    onSent: sync.applyMessage,
    onRefused: dependencies.onSendRefused,
  });
  // `applyChanges` keeps unchanged messages identical, so a deep comparison would find nothing.
  queryClient.setQueryDefaults(chatKeys.threads, { staleTime: Infinity, structuralSharing: false });

  const readMarkers = new Map<string, number>();
  const sendReadMarker = coalesceCalls(
    async (chatId) => {
      const lastReadSequenceNumber = readMarkers.get(chatId) ?? 0;
      await api.markRead(chatId, lastReadSequenceNumber);
      chatCache.applyReadState({ chatId, userId, lastReadSequenceNumber });
    },
    (error) => logger.warn('markRead failed', error),
  );

  function markRead(chatId: string, sequenceNumber: number): Promise<void> {
    readMarkers.set(chatId, sequenceNumber);
    return sendReadMarker(chatId);
  }

  function receiveMessage(message: Message): void {
    sync.applyMessage(message);
    // The event can arrive although the acknowledgement is lost.
    if (message.authorId === userId && message.clientId) outbox.remove(message.clientId);
  }

  function checkVersionsIfConnected(): void {
    if (socket.isConnected()) void sync.checkVersions();
  }

  function handleConnectionChange(): void {
    checkVersionsIfConnected();
    // Read markers have no version, so only a refetch recovers one that was missed.
    if (socket.isConnected()) void queryClient.invalidateQueries({ queryKey: chatKeys.all });
  }

  function start(): () => void {
    const subscriptions = [
      socket.subscribe('message:new', receiveMessage),
      socket.subscribe('message:update', receiveMessage),
      socket.subscribe('chat:update', ({ chatId }) => sync.applyChatUpdate(chatId)),
      socket.subscribe('chat:removed', ({ chatId }) => sync.discardChat(chatId)),
      socket.subscribe('chat:read', chatCache.applyReadState),
      socket.subscribeToConnection(handleConnectionChange),
    ];
    const versionCheckTimer = setInterval(checkVersionsIfConnected, VERSION_CHECK_INTERVAL_MS);
    outbox.start().catch((error) => logger.error('Restoring the outbox failed', error));
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearInterval(versionCheckTimer);
      outbox.stop();
    };
  }

  return { outbox, sync, markRead, start };
}
