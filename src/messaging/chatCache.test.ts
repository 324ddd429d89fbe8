import { QueryClient } from '@tanstack/react-query';

import { chatKeys } from '../api/chatKeys';
import type { Chat, ChatList, ChatSummary } from '../api/messages';
import { buildChat, buildMessage, CHAT_ID } from '../testing/messages';
import { createChatCache } from './chatCache';

function buildSummary(overrides: Partial<ChatSummary>): ChatSummary {
  return {
    ...buildChat({ threadVersion: 1 }),
    lastMessage: buildMessage(1),
    lastAuthorName: 'Noor',
    lastActivityAt: '2027-01-01T00:00:00Z',
    unreadCount: 1,
    joinRequestCount: 0,
    ...overrides,
  };
}

function createSetup() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const chats = [
    buildSummary({ id: 'recent-chat', lastActivityAt: '2027-01-02T00:00:00Z' }),
    buildSummary({ id: CHAT_ID }),
  ];
  queryClient.setQueryData(chatKeys.list, { chats });
  queryClient.setQueryData(chatKeys.detail(CHAT_ID), buildChat());
  const getChats = () => queryClient.getQueryData<ChatList>(chatKeys.list)?.chats;
  return {
    cache: createChatCache(queryClient, 'user-sam'),
    getChats,
    getChat: () => queryClient.getQueryData<Chat>(chatKeys.detail(CHAT_ID)),
    getUnreadCount: () => getChats()?.find(({ id }) => id === CHAT_ID)?.unreadCount,
    isListInvalidated: () => queryClient.getQueryState(chatKeys.list)?.isInvalidated,
  };
}

it('moves a chat to the top with its new message, without a refetch', () => {
  const { cache, getChats, isListInvalidated } = createSetup();

  cache.applyMessage(buildMessage(2, { authorId: 'user-theo' }));

  expect(getChats()?.[0]).toMatchObject({ id: CHAT_ID, lastAuthorName: 'Theo', unreadCount: 2 });
  expect(isListInvalidated()).toBe(false);
});

it('refetches the list when a reply fails, which changes the unread count', () => {
  const { cache, isListInvalidated } = createSetup();

  cache.applyMessage(buildMessage(1, { threadVersion: 2, status: 'failed' }));

  expect(isListInvalidated()).toBe(true);
});

it('stops counting unread messages where the server does', () => {
  const { cache, getUnreadCount } = createSetup();

  for (let index = 2; index <= 120; index += 1) cache.applyMessage(buildMessage(index));

  expect(getUnreadCount()).toBe(100);
});

it('counts a repeated event once', () => {
  const { cache, getUnreadCount } = createSetup();

  cache.applyMessage(buildMessage(2));
  cache.applyMessage(buildMessage(2));

  expect(getUnreadCount()).toBe(2);
});

it.each([
  ['an own message', { authorId: 'user-sam' }],
  ['a system message', { authorId: null, systemEvent: { code: 'member_joined', params: {} } }],
])('does not count %s as unread', (_description, overrides) => {
  const { cache, getUnreadCount } = createSetup();

  cache.applyMessage(buildMessage(2, overrides));

  expect(getUnreadCount()).toBe(1);
});

it.each([
  ['a deletion', buildMessage(1, { threadVersion: 2, isDeleted: true })],
  ['a gap', buildMessage(3)],
  ['a message in an unknown chat', buildMessage(1, { chatId: 'new-chat' })],
])('refetches the list after %s', (_description, message) => {
  const { cache, isListInvalidated } = createSetup();

  cache.applyMessage(message);

  expect(isListInvalidated()).toBe(true);
});

it('clears the unread count when the user reads the chat on another device', () => {
  const { cache, getUnreadCount } = createSetup();

  cache.applyReadState({ chatId: CHAT_ID, userId: 'user-sam', lastReadSequenceNumber: 1 });

  expect(getUnreadCount()).toBe(0);
});

it("never moves a member's read marker back", () => {
  const { cache, getChat } = createSetup();

  cache.applyReadState({ chatId: CHAT_ID, userId: 'user-noor', lastReadSequenceNumber: 5 });
  cache.applyReadState({ chatId: CHAT_ID, userId: 'user-noor', lastReadSequenceNumber: 3 });

  expect(getChat()?.members.map((member) => member.lastReadSequenceNumber)).toEqual([0, 5, 0]);
});
