import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Chat } from '../../api/messages';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildFriendOverview } from '../../testing/chats';
import { buildChat, CHAT_ID } from '../../testing/messages';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { ChatSettingsScreen } from './ChatSettingsScreen';

const CHAT_URL = `/api/v1/chats/${CHAT_ID}`;

async function renderSettings(overrides: Partial<Chat> = {}) {
  apiMock.onGet(CHAT_URL).reply(200, buildChat(overrides));
  apiMock.onGet('/api/v1/friends').reply(200, buildFriendOverview());
  renderScreen(ChatSettingsScreen, { chatId: CHAT_ID });
  await screen.findByRole('heading', { name: 'Friday crew' });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

it('offers a member neither the owner’s settings nor deletion', async () => {
  await renderSettings({ ownerId: 'user-noor' });

  expect(screen.queryByRole('button', { name: /Room type|Delete chat/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Leave chat' })).toBeOnTheScreen();
});

it('renames the chat', async () => {
  apiMock.onPatch(CHAT_URL).reply(200, buildChat({ name: 'Ramen club' }));
  await renderSettings();

  await pressButton(/Name/);
  fireEvent.changeText(screen.getByLabelText('Chat name'), 'Ramen club');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Ramen club' })).toBeOnTheScreen();
});

it('locks Co-Parenting once a second member has joined', async () => {
  await renderSettings();

  await pressButton(/Room type/);

  expect(screen.getByRole('radio', { name: 'Co-Parenting' })).toBeDisabled();
});

it('warns that links stop working before the chat becomes public', async () => {
  await renderSettings();

  await pressButton(/Who can join/);
  fireEvent.press(screen.getByRole('radio', { name: /Public/ }));

  expect(await screen.findByText(/Current links stop working/)).toBeOnTheScreen();
  expect(getRequestBodies('patch', CHAT_URL)).toEqual([]);
});

it('returns to the list after a confirmed deletion', async () => {
  apiMock.onDelete(CHAT_URL).reply(204);
  await renderSettings();

  await pressButton('Delete chat');
  await screen.findByText(/deleted for everyone/);
  await pressButton('Delete chat');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Chats'));
});

it('says that closing a Co-Parenting chat keeps its record', async () => {
  await renderSettings({ roomType: 'coparenting' });

  await pressButton('Close chat');

  expect(await screen.findByText(/keeps read-only access/)).toBeOnTheScreen();
});

it('sends a friend request to a member', async () => {
  const url = `${CHAT_URL}/members/user-noor/friend-request`;
  apiMock.onPost(url).reply(204);
  await renderSettings();

  await pressButton('Noor');
  await pressButton('Add friend');

  await waitFor(() => expect(getRequestBodies('post', url)).toHaveLength(1));
});
