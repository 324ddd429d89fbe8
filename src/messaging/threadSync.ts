import type { QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '../api/ApiError';
import { chatKeys } from '../api/chatKeys';
import type { Message, MessagePage, ThreadChanges } from '../api/messages';
import type { components } from '../api/schema';
import { createLogger } from '../utils/logger';
import type { ChatCache } from './chatCache';
import { coalesceCalls } from './coalesceCalls';
import { applyChanges, applyPage, createThreadState, type ThreadState } from './threadState';

export interface SyncApi {
  fetchPage(chatId: string, query: { before?: number; after?: number }): Promise<MessagePage>;
  fetchChanges(chatId: string, afterVersion: number): Promise<ThreadChanges>;
  fetchVersions(): Promise<components['schemas']['ChatVersionList']>;
  markRead(chatId: string, sequenceNumber: number): Promise<unknown>;
}

export interface ThreadSyncDependencies {
  userId: string;
  api: SyncApi;
  queryClient: QueryClient;
  chatCache: ChatCache;
  /** The chats for which the device holds unsent messages. */
  listUnsentChatIds(): string[];
  /** Called when the user can no longer read a chat. */
  onChatDiscarded(chatId: string): void;
}

export type ThreadSync = ReturnType<typeof createThreadSync>;

/** Beyond this many missed changes, the latest page is cheaper than the changes. */
const MAX_CATCH_UP_VERSIONS = 1000;

const logger = createLogger('sync');

function isJoinOf(userId: string, { systemEvent }: Message): boolean {
  return systemEvent?.code === 'member_joined' && systemEvent.params.userId === userId;
}

/** Keeps the cached threads equal to the server's. docs/messages.md describes the protocol. */
export function createThreadSync(dependencies: ThreadSyncDependencies) {
  const { userId, api, queryClient, chatCache, listUnsentChatIds, onChatDiscarded } = dependencies;
  const getThread = (chatId: string) =>
    queryClient.getQueryData<ThreadState>(chatKeys.thread(chatId));

  function updateThread(chatId: string, update: (thread: ThreadState) => ThreadState): void {
    queryClient.setQueryData<ThreadState>(chatKeys.thread(chatId), (old) => old && update(old));
  }

  function replaceThread(chatId: string, thread: ThreadState): void {
    updateThread(chatId, () => thread);
    // Events that arrived while `thread` was loading were applied to the one that it replaces.
    void catchUp(chatId);
  }

  /** Drops the chat's data. An open screen refetches it and gets the refusal. */
  function discardChat(chatId: string): void {
    void queryClient.resetQueries({ queryKey: chatKeys.thread(chatId) });
    void queryClient.resetQueries({ queryKey: chatKeys.detail(chatId) });
    void chatCache.refreshList();
    onChatDiscarded(chatId);
  }

  // The next connection, foreground or periodic check repeats a failed step.
  function handleError(error: unknown, chatId: string): void {
    if (hasErrorCode(error, 'chat_not_found')) discardChat(chatId);
    else if (!(error instanceof ApiError && error.isTransient)) logger.warn('Sync failed', error);
  }

  async function fetchLatest(chatId: string): Promise<ThreadState> {
    return createThreadState(await api.fetchPage(chatId, {}));
  }

  async function loadLatest(chatId: string): Promise<void> {
    replaceThread(chatId, await fetchLatest(chatId));
  }

  /** Replaces the range with the messages on both sides of `sequenceNumber`. */
  async function loadAround(chatId: string, sequenceNumber: number): Promise<void> {
    const [olderPage, newerPage] = await Promise.all([
      api.fetchPage(chatId, { before: sequenceNumber + 1 }),
      api.fetchPage(chatId, { after: sequenceNumber }),
    ]);
    replaceThread(chatId, applyPage(createThreadState(olderPage), newerPage, 'newer'));
  }

  async function loadPage(chatId: string, direction: 'older' | 'newer'): Promise<void> {
    const getEdge = () =>
      getThread(chatId)?.messages.at(direction === 'older' ? 0 : -1)?.sequenceNumber;
    const edge = getEdge();
    if (edge === undefined) return;
    const query = direction === 'older' ? { before: edge } : { after: edge };
    const page = await api.fetchPage(chatId, query);
    const thread = getThread(chatId);
    // A range that was replaced meanwhile is not adjacent to `page`.
    if (!thread || getEdge() !== edge) return;
    updateThread(chatId, () => applyPage(thread, page, direction));
    if (page.threadVersion !== thread.version) void catchUp(chatId);
  }

  /** Fetches the changes after the cached thread's version. It never rejects. */
  const catchUp: (chatId: string) => Promise<void> = coalesceCalls(async (chatId) => {
    const cursor = getThread(chatId)?.version;
    if (cursor === undefined) return;
    const changes = await api.fetchChanges(chatId, cursor);
    const thread = getThread(chatId);
    if (!thread) return;
    chatCache.storeChat(changes.chat);
    if (changes.syncEpoch !== thread.syncEpoch) {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== chatKeys.threads[0],
      });
      return loadLatest(chatId);
    }
    if (changes.chat.threadVersion - cursor > MAX_CATCH_UP_VERSIONS) return loadLatest(chatId);
    // While the user read a kept record, `cursor` passed messages that they can read again now.
    if (changes.messages.some((message) => isJoinOf(userId, message))) return loadLatest(chatId);
    // A version that went back meanwhile has changes before `cursor` left to fetch.
    const version =
      thread.version < cursor ? thread.version : Math.max(thread.version, changes.threadVersion);
    updateThread(chatId, () => ({ ...applyChanges(thread, changes.messages), version }));
    if (changes.hasMore) void catchUp(chatId);
  }, handleError);

  /** Applies a message from an event, an acknowledgement or a response. */
  function applyMessage(message: Message): void {
    const { chatId, threadVersion } = message;
    chatCache.applyMessage(message);
    const thread = getThread(chatId);
    if (!thread) return;
    const version = threadVersion === thread.version + 1 ? threadVersion : thread.version;
    const followsGap = threadVersion > version;
    if (followsGap) void catchUp(chatId);
    // A system message can name a new member, whose profile arrives only with the changes.
    if (followsGap && message.systemEvent) return;
    updateThread(chatId, () => ({ ...applyChanges(thread, [message]), version }));
  }

  function applyChatUpdate(chatId: string): void {
    void chatCache.refreshList();
    void (getThread(chatId) ? catchUp(chatId) : chatCache.refreshChat(chatId));
  }

  /** Compares every cached chat with the server's version, which finds a lost last event. */
  const checkVersions = coalesceCalls(async () => {
    // Read before the request, whose response lacks any chat that is created meanwhile.
    const unsentChatIds = new Set(listUnsentChatIds());
    const { versions, syncEpoch } = await api.fetchVersions();
    const versionsByChatId = new Map(versions.map((item) => [item.chatId, item.threadVersion]));
    for (const chatId of unsentChatIds) {
      if (!versionsByChatId.has(chatId)) discardChat(chatId);
    }
    const staleChatIds = queryClient
      .getQueriesData<ThreadState>({ queryKey: chatKeys.threads })
      .map(([queryKey, thread]) => ({ chatId: String(queryKey[1]), thread }))
      .filter(
        ({ chatId, thread }) =>
          thread &&
          (thread.version !== versionsByChatId.get(chatId) || thread.syncEpoch !== syncEpoch),
      )
      .map(({ chatId }) => chatId);
    void chatCache.checkList(versionsByChatId);
    await Promise.all(staleChatIds.map(catchUp));
  }, handleError);

  return {
    applyChatUpdate,
    applyMessage,
    catchUp,
    checkVersions,
    discardChat,
    fetchLatest,
    loadAround,
    loadLatest,
    loadPage,
    updateThread,
  };
}
