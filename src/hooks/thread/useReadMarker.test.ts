import { waitFor } from '@testing-library/react-native';

import { chatKeys } from '../../api/chatKeys';
import type { Message } from '../../api/messages';
import { queryClient } from '../../api/queryClient';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildChat, buildMessage, CHAT_ID } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderHookWithProviders } from '../../testing/render';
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
