import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { GameSnapshot } from '../../api/games';
import type { Chat } from '../../api/messages';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildGame } from '../../testing/games';
import { buildChat } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { GamePickerScreen } from './GamePickerScreen';

const CHAT_URL = '/api/v1/chats/chat-1';

async function renderPicker(fields: Partial<Chat> = {}, activeGame: GameSnapshot | null = null) {
  apiMock.onGet(CHAT_URL).reply(200, buildChat({ id: 'chat-1', name: 'Friday crew', ...fields }));
  apiMock.onGet(`${CHAT_URL}/active-game`).reply(200, { game: activeGame });
  renderScreen(GamePickerScreen, { chatId: 'chat-1' }, createRealtimeSetup().renderOptions);
  await screen.findByText('Friday crew');
}

it('creates a game with the chosen topic, rounds and timer', async () => {
  apiMock.onPost(`${CHAT_URL}/games`).reply(201, buildGame());
  await renderPicker();

  fireEvent.press(screen.getByRole('button', { name: /^Topic/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Film and TV' }));
  fireEvent.press(screen.getByLabelText('Increase rounds'));
  fireEvent.press(screen.getByLabelText('Increase timer'));
  fireEvent.press(screen.getByLabelText('Start Trivia'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Game'));
  expect(getRequestBodies('post', `${CHAT_URL}/games`)).toMatchObject([
    { type: 'trivia', topic: 'film-tv', rounds: 6, timerSeconds: 60 },
  ]);
});

it('does not offer Judge’s Court in a Relationships chat', async () => {
  await renderPicker({ roomType: 'relationships' });

  expect(screen.queryByText('Judge’s Court')).toBeNull();
});

it('explains that a game needs more members than the chat has', async () => {
  await renderPicker();

  fireEvent.press(screen.getByRole('radio', { name: /^Spades/ }));

  expect(screen.getByText(/Spades needs 4 players/)).toBeTruthy();
});

it('leads to the running game instead of starting another', async () => {
  await renderPicker({}, buildGame());

  expect(await screen.findByRole('button', { name: 'Your turn' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Start Trivia' })).toBeDisabled();
});
