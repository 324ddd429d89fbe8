import { waitFor } from '@testing-library/react-native';

import { chatKeys } from '../../api/chatKeys';
import type { Message } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildChat, buildMessage, CHAT_ID } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderHookWithProviders } from '../../testing/render';
import { useChatListQuery } from '../chats/useChatListQuery';
import { useReadMarker } from './useReadMarker';

const READ_URL = `/api/v1/chats/${CHAT_ID}/read`;
const OWN_REPLY = { isFromAssistant: true, authorId: null, requestedById: 'user-sam' };

it.each<[string, Partial<Message>, number]>([
  ['stops before the user’s pending reply', { status: 'pending' }, 1],
  ['passes the user’s complete reply', { status: 'complete' }, 2],
  ['passes a pending reply that was deleted', { status: 'pending', isDeleted: true }, 2],
  ['passes another member’s pending reply', { status: 'pending', requestedById: 'user-noor' }, 2],
])('%s', async (_behavior, replyFields, sequenceNumber) => {
  apiMock.onPost(READ_URL).reply(204);
  const messages = [buildMessage(1), buildMessage(2, { ...OWN_REPLY, ...replyFields })];
  const chat = buildChat();
  queryClient.setQueryData(chatKeys.detail(CHAT_ID), chat);

  renderHookWithProviders(
    () => useReadMarker(chat, messages, 2),
    createRealtimeSetup().renderOptions,
  );

  await waitFor(() => expect(getRequestBodies('post', READ_URL)).toEqual([{ sequenceNumber }]));
});

it.each([
  ['no unread message while the user’s pending reply is on screen', 2, 0],
  ['a message below the visible ones as unread', 1, 1],
])('lists %s', async (_behavior, lastSeenSequenceNumber, expectedCount) => {
  const reply = buildMessage(2, { ...OWN_REPLY, status: 'pending' });
  const chat = buildChat({ lastReadSequenceNumber: 1 });
  const summary = { ...chat, lastMessage: reply, unreadCount: 1 };
  apiMock.onGet('/api/v1/chats').reply(200, { chats: [summary] });

  const { result } = renderHookWithProviders(() => {
    useReadMarker(chat, [buildMessage(1), reply], lastSeenSequenceNumber);
    return useChatListQuery().data?.chats[0]?.unreadCount;
  }, createRealtimeSetup().renderOptions);

  await waitFor(() => expect(result.current).toBe(expectedCount));
});
