import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Chat, Message } from '../api/messages';
import { ThreadScreen } from '../screens/thread/ThreadScreen';
import { apiMock } from './apiMock';
import { createFakeChatServer } from './fakeChatServer';
import { CHAT_ID } from './messages';
import { createRealtimeSetup } from './messaging';
import { renderScreen } from './render';

export const CHAT_URL = `/api/v1/chats/${CHAT_ID}`;

/** A file's first render also loads the native components. */
const FIRST_RENDER_OPTIONS = { timeout: 30_000 };

/** Serves a chat with `messages` over the mocked HTTP client and the in-memory socket. */
export function createThreadSetup(messages: Partial<Message>[] = [], chat: Partial<Chat> = {}) {
  const { server: socketServer, renderOptions } = createRealtimeSetup();
  const server = createFakeChatServer(socketServer, chat);
  const { api, state } = server;
  messages.forEach(server.postMessage);

  apiMock
    .onGet(CHAT_URL)
    .reply(() => (state.isMember ? [200, server.getChat()] : [404, { code: 'chat_not_found' }]));
  apiMock
    .onGet(`${CHAT_URL}/messages`)
    .reply(async ({ params }) => [200, await api.fetchPage(CHAT_ID, params)]);
  apiMock
    .onGet(`${CHAT_URL}/changes`)
    .reply(async ({ params }) => [200, await api.fetchChanges(CHAT_ID, params.after)]);
  apiMock.onGet('/api/v1/chats/versions').reply(async () => [200, await api.fetchVersions()]);
  apiMock.onPost(`${CHAT_URL}/read`).reply(204);

  async function renderThread() {
    const result = renderScreen(ThreadScreen, { chatId: CHAT_ID }, renderOptions);
    await (chat.isReadOnly
      ? screen.findByText(/no longer in/, {}, FIRST_RENDER_OPTIONS)
      : screen.findByLabelText('Message', {}, FIRST_RENDER_OPTIONS));
    // Opening a thread catches up and marks it read, which re-renders it.
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    return result;
  }

  return { socketServer, server, renderThread };
}

export function typeText(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

export function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}
