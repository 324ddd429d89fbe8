import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import type { PendingUpload } from '../api/attachments';
import type { Message, MessageExcerpt, OutgoingContent } from '../api/messages';
import type { SocketClient } from '../api/socket';
import type { OutboxStorage } from './outboxStorage';

/**
 * Only a `queued` entry is sent. One that is `checking` (the heat check), `held` (flagged by it)
 * or `uploading` waits until that feature queues it, and a `failed` one until its author does.
 */
export type OutboxStatus = 'queued' | 'checking' | 'held' | 'uploading' | 'failed';

export interface OutboxEntry {
  clientId: string;
  chatId: string;
  createdAt: string;
  status: OutboxStatus;
  content: OutgoingContent;
  /** The message that `content.replyToId` names, for display. */
  quote?: MessageExcerpt | null;
  upload?: PendingUpload;
  errorCode?: string;
}

export type NewOutboxEntry = Pick<OutboxEntry, 'chatId' | 'content'> &
  Partial<Pick<OutboxEntry, 'clientId' | 'status' | 'quote' | 'upload'>>;

export interface Outbox {
  /** The unsent messages of every chat, oldest first. */
  store: StoreApi<{ entries: OutboxEntry[] }>;
  /** Restores the stored entries and sends them whenever the socket is connected. */
  start(): Promise<void>;
  stop(): void;
  /** Returns the entry's `clientId`. */
  add(entry: NewOutboxEntry): string;
  update(clientId: string, changes: Partial<Omit<OutboxEntry, 'clientId' | 'chatId'>>): void;
  remove(clientId: string): void;
  removeChat(chatId: string): void;
}

export interface OutboxDependencies {
  socket: SocketClient;
  storage: OutboxStorage;
  createClientId(): string;
  onSent(message: Message): void;
  onRefused?(error: ApiError): void;
}

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const RETRYABLE_CODES = new Set([
  'internal_server_error',
  'rate_limited',
  'server_busy',
  'unauthorized',
]);

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && !RETRYABLE_CODES.has(error.code);
}

function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

export function createOutbox(dependencies: OutboxDependencies): Outbox {
  const { socket, storage, createClientId, onSent, onRefused } = dependencies;
  const store = createStore(() => ({ entries: [] as OutboxEntry[] }));
  const sendingChatIds = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let unsubscribe: (() => void) | null = null;
  let isRestored = false;

  const getEntries = () => store.getState().entries;
  const findEntry = (clientId: string) => getEntries().find((item) => item.clientId === clientId);
  const canSend = () => unsubscribe !== null && isRestored && socket.isConnected();

  function add(newEntry: NewOutboxEntry): string {
    // `createdAt` orders the restored entries, so it increases even if the clock does not.
    const lastCreatedAt = getEntries().at(-1)?.createdAt;
    const createdAtMs = Math.max(Date.now(), lastCreatedAt ? Date.parse(lastCreatedAt) + 1 : 0);
    const entry: OutboxEntry = {
      ...newEntry,
      clientId: newEntry.clientId ?? createClientId(),
      status: newEntry.status ?? 'queued',
      createdAt: new Date(createdAtMs).toISOString(),
    };
    storage.writeEntry(entry);
    store.setState({ entries: [...getEntries(), entry] });
    void sendQueue(entry.chatId);
    return entry.clientId;
  }

  function update(clientId: string, changes: Partial<OutboxEntry>): void {
    const current = findEntry(clientId);
    if (!current) return;
    const entry = { ...current, ...changes };
    storage.writeEntry(entry);
    store.setState({ entries: getEntries().map((item) => (item === current ? entry : item)) });
    void sendQueue(entry.chatId);
  }

  function remove(clientId: string): void {
    if (!findEntry(clientId)) return;
    storage.removeEntry(clientId);
    store.setState({ entries: getEntries().filter((item) => item.clientId !== clientId) });
  }

  function removeChat(chatId: string): void {
    for (const entry of getEntries()) {
      if (entry.chatId === chatId) remove(entry.clientId);
    }
  }

  /** Rejects if `entry` must be sent again. */
  async function sendEntry({ chatId, clientId, content }: OutboxEntry): Promise<void> {
    try {
      onSent(await socket.request<Message>('message:send', { ...content, chatId, clientId }));
      remove(clientId);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      update(clientId, { status: 'failed', errorCode: error.code });
      onRefused?.(error);
    }
  }

  /** Sends the chat's queued entries one at a time, which keeps their order. */
  async function sendQueue(chatId: string, failureCount = 0): Promise<void> {
    if (sendingChatIds.has(chatId) || retryTimers.has(chatId)) return;
    sendingChatIds.add(chatId);
    try {
      for (;;) {
        await storage.waitForWrites();
        const entry = getEntries().find(
          (item) => item.chatId === chatId && item.status === 'queued',
        );
        if (!entry || !canSend()) return;
        await sendEntry(entry);
        failureCount = 0;
      }
    } catch {
      if (canSend()) scheduleRetry(chatId, failureCount);
    } finally {
      sendingChatIds.delete(chatId);
    }
  }

  function scheduleRetry(chatId: string, failureCount: number): void {
    const timer = setTimeout(() => {
      retryTimers.delete(chatId);
      void sendQueue(chatId, failureCount + 1);
    }, getRetryDelayMs(failureCount));
    retryTimers.set(chatId, timer);
  }

  function cancelRetries(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  function sendAllQueues(): void {
    cancelRetries();
    getEntries().forEach((entry) => void sendQueue(entry.chatId));
  }

  async function start(): Promise<void> {
    unsubscribe = socket.subscribeToConnection(sendAllQueues);
    if (!isRestored) {
      const storedEntries = await storage.readEntries();
      const missingEntries = storedEntries.filter((entry) => !findEntry(entry.clientId));
      store.setState({ entries: [...missingEntries, ...getEntries()] });
      isRestored = true;
    }
    sendAllQueues();
  }

  function stop(): void {
    unsubscribe?.();
    unsubscribe = null;
    cancelRetries();
  }

  return { store, start, stop, add, update, remove, removeChat };
}
