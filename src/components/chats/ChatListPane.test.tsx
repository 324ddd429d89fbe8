import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ChatSummary } from '../../api/messages';
import { getDraftKey, writeDraft } from '../../stores/draftStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildChatSummary } from '../../testing/chats';
import { buildChat, buildMessage, CHAT_ID } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { getCurrentRoute, renderWithProviders } from '../../testing/render';
import { ChatListPane } from './ChatListPane';
import { UnreadBadge } from './UnreadBadge';

function renderList(overrides: Partial<ChatSummary> = {}) {
  apiMock.onGet('/api/v1/chats').reply(200, { chats: [buildChatSummary(overrides)] });
  renderWithProviders(<ChatListPane />, createRealtimeSetup().renderOptions);
}

it.each([
  ['Noor: Message 1', {}],
  ['You: Message 1', { authorId: 'user-sam' }],
  ['Emcee: Bold', { authorId: null, isFromAssistant: true, text: '**Bold**' }],
])('previews the last message as %j', async (preview, messageFields) => {
  renderList({ lastMessage: buildMessage(1, messageFields), lastAuthorName: 'Noor' });

  expect(await screen.findByText(preview)).toBeOnTheScreen();
});

it('shortens a long name so that the message shows', async () => {
  renderList({ lastMessage: buildMessage(1), lastAuthorName: 'Noor Wolfeschlegelstein' });

  expect(await screen.findByText('Noor: Message 1')).toBeOnTheScreen();
});

it('names the user of a system message', async () => {
  const systemEvent = { code: 'member_joined', params: { userId: 'user-theo' } };
  apiMock.onGet(`/api/v1/chats/${CHAT_ID}`).reply(200, buildChat());

  renderList({ lastMessage: buildMessage(1, { authorId: null, kind: 'system', systemEvent }) });

  expect(await screen.findByText(/^Theo joined/)).toBeOnTheScreen();
});

it('shows a draft instead of the last message', async () => {
  writeDraft(getDraftKey('user-sam', CHAT_ID), { text: 'See you at' });

  renderList({ lastMessage: buildMessage(1) });

  expect(await screen.findByText('Draft: See you at')).toBeOnTheScreen();
});

it('tells the owner that people are waiting', async () => {
  renderList({ joinRequestCount: 2 });

  expect(await screen.findByRole('button', { name: /2 people want to join/ })).toBeOnTheScreen();
});

it('opens the thread of a pressed row', async () => {
  renderList();

  fireEvent.press(await screen.findByRole('button', { name: /^Friday crew/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { chatId: CHAT_ID } });
});

it('mutes a chat from its long-press menu', async () => {
  const url = `/api/v1/chats/${CHAT_ID}/membership`;
  apiMock.onPatch(url).reply(204);
  renderList();

  fireEvent(await screen.findByRole('button', { name: /^Friday crew/ }), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: 'Mute' }));

  await waitFor(() => expect(getRequestBodies('patch', url)).toEqual([{ isMuted: true }]));
});

it('leaves muted chats out of the drawer badge', async () => {
  const chats = [
    buildChatSummary({ unreadCount: 3 }),
    buildChatSummary({ id: 'chat-2', unreadCount: 4, isMuted: true }),
  ];
  apiMock.onGet('/api/v1/chats').reply(200, { chats });

  renderWithProviders(<UnreadBadge />);

  expect(await screen.findByText('3')).toBeOnTheScreen();
});
