import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildChat, CHAT_ID } from '../../testing/messages';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { NewChatScreen } from './NewChatScreen';

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Chat name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create chat' }));
}

it.each(['Relationships', 'Co-Parenting', 'Settle It'])('defaults %s to private', (name) => {
  renderScreen(NewChatScreen);

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(screen.getByRole('radio', { name: /Private/ })).toBeChecked();
});

it('keeps a chosen visibility when the room type changes', () => {
  renderScreen(NewChatScreen);

  fireEvent.press(screen.getByRole('radio', { name: /Private/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Friend Groups' }));

  expect(screen.getByRole('radio', { name: /Private/ })).toBeChecked();
});

it('asks for a name instead of sending a blank one', () => {
  renderScreen(NewChatScreen);

  submitName('   ');

  expect(screen.getByText('Give your chat a name.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/api/v1/chats')).toEqual([]);
});

it('leads to Invite', async () => {
  apiMock.onPost('/api/v1/chats').reply(201, buildChat());
  renderScreen(NewChatScreen);

  submitName('Family');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Invite', params: { chatId: CHAT_ID } }),
  );
});

it('retries a failed creation with the same client id', async () => {
  apiMock.onPost('/api/v1/chats').networkError();
  renderScreen(NewChatScreen);
  submitName('Family');
  await screen.findByText(/Can’t reach Emcee/);

  submitName('Family');

  await waitFor(() => expect(getRequestBodies('post', '/api/v1/chats')).toHaveLength(2));
  const [firstBody, secondBody] = getRequestBodies('post', '/api/v1/chats');
  expect(secondBody).toEqual(firstBody);
});
