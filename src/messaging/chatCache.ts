import type { QueryClient } from '@tanstack/react-query';

import { chatKeys } from '../api/chatKeys';
import type { Chat, ChatList, ChatSummary, Message, ReadState } from '../api/messages';
import { createLogger } from '../utils/logger';
import { coalesceCalls } from './coalesceCalls';

/** The server stops counting here. */
const MAX_UNREAD_COUNT = 100;

const logger = createLogger('sync');

export type ChatCache = ReturnType<typeof createChatCache>;

/** Keeps the chats list and each chat's detail current: by a patch if possible, or a refetch. */
export function createChatCache(queryClient: QueryClient, userId: string) {
  const getChat = (chatId: string) => queryClient.getQueryData<Chat>(chatKeys.detail(chatId));
  const getSummaries = () => queryClient.getQueryData<ChatList>(chatKeys.list)?.chats ?? [];
  const getSummary = (chatId: string) => getSummaries().find((chat) => chat.id === chatId);

  const refreshList = coalesceCalls(
    () => queryClient.invalidateQueries({ queryKey: chatKeys.list }),
    (error) => logger.warn('Refreshing the chats list failed', error),
  );

  function storeSummary(summary: ChatSummary): void {
    const chats = getSummaries()
      .map((chat) => (chat.id === summary.id ? summary : chat))
      .sort((a, b) => Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt));
    queryClient.setQueryData<ChatList>(chatKeys.list, (list) => list && { ...list, chats });
    // A response that is already on its way would undo the patch.
    if (queryClient.isFetching({ queryKey: chatKeys.list }) > 0) void refreshList();
  }

  /** Returns undefined if the cache does not hold the name. */
  function findAuthorName(summary: ChatSummary, { authorId }: Message): string | null | undefined {
    if (authorId === null) return null;
    if (authorId === summary.lastMessage?.authorId) return summary.lastAuthorName;
    return getChat(summary.id)?.members.find((member) => member.id === authorId)?.displayName;
  }

  /** Returns null if only the server can tell what `message` does to `summary`. */
  function patchSummary(summary: ChatSummary, message: Message): ChatSummary | null {
    if (message.threadVersion !== summary.threadVersion + 1 || message.isDeleted) return null;
    const current = { ...summary, threadVersion: message.threadVersion };
    const lastSequenceNumber = summary.lastMessage?.sequenceNumber ?? 0;
    // A reply stops counting as unread when it fails, and counts again when it is retried.
    const isStored = message.sequenceNumber <= lastSequenceNumber;
    if (isStored && message.status !== 'complete') return null;
    if (message.sequenceNumber < lastSequenceNumber) return current;
    if (message.sequenceNumber === lastSequenceNumber) return { ...current, lastMessage: message };
    const lastAuthorName = findAuthorName(summary, message);
    if (lastAuthorName === undefined) return null;
    const isUnread =
      message.authorId !== userId &&
      message.systemEvent === null &&
      message.sequenceNumber > summary.lastReadSequenceNumber;
    return {
      ...current,
      lastMessage: message,
      lastAuthorName,
      lastActivityAt: message.createdAt,
      unreadCount: Math.min(MAX_UNREAD_COUNT, summary.unreadCount + Number(isUnread)),
    };
  }

  function applyMessage(message: Message): void {
    const summary = getSummary(message.chatId);
    if (summary && message.threadVersion <= summary.threadVersion) return;
    const patchedSummary = summary && patchSummary(summary, message);
    if (patchedSummary) storeSummary(patchedSummary);
    else void refreshList();
  }

  function applyOwnReadState({ chatId, lastReadSequenceNumber }: ReadState): void {
    const summary = getSummary(chatId);
    if (!summary || lastReadSequenceNumber <= summary.lastReadSequenceNumber) return;
    const isAllRead = lastReadSequenceNumber >= (summary.lastMessage?.sequenceNumber ?? 0);
    if (isAllRead) storeSummary({ ...summary, lastReadSequenceNumber, unreadCount: 0 });
    else void refreshList();
  }

  function applyReadState(readState: ReadState): void {
    const advanceMarker = <Reader extends { lastReadSequenceNumber: number }>(reader: Reader) => ({
      ...reader,
      lastReadSequenceNumber: Math.max(
        reader.lastReadSequenceNumber,
        readState.lastReadSequenceNumber,
      ),
    });
    const isOwn = readState.userId === userId;
    if (isOwn) applyOwnReadState(readState);
    queryClient.setQueryData<Chat>(chatKeys.detail(readState.chatId), (chat) => {
      if (!chat) return undefined;
      const members = chat.members.map((member) =>
        member.id === readState.userId ? advanceMarker(member) : member,
      );
      return { ...(isOwn ? advanceMarker(chat) : chat), members };
    });
  }

  return {
    applyMessage,
    applyReadState,
    refreshList,
    storeChat: (chat: Chat) => void queryClient.setQueryData(chatKeys.detail(chat.id), chat),
    refreshChat: (chatId: string) =>
      queryClient.invalidateQueries({ queryKey: chatKeys.detail(chatId) }),
    /** Refetches the list unless it holds exactly the chats and versions of `versionsByChatId`. */
    async checkList(versionsByChatId: Map<string, number>): Promise<void> {
      const summaries = getSummaries();
      const isCurrent =
        summaries.length === versionsByChatId.size &&
        summaries.every((chat) => chat.threadVersion === versionsByChatId.get(chat.id));
      if (!isCurrent) await refreshList();
    },
  };
}
