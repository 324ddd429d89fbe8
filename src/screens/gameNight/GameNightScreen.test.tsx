import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startHostGame, useHostModeStore } from '../../stores/hostModeStore';
import { apiMock } from '../../testing/apiMock';
import { buildHostGame, HOST_CONTENT } from '../../testing/hostMode';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { GameNightScreen } from './GameNightScreen';

async function renderSetup() {
  apiMock.onGet('/api/v1/host-mode/content').reply(200, HOST_CONTENT);
  renderScreen(GameNightScreen);
  await screen.findByLabelText('Player’s name');
}

function addPlayer(name: string) {
  fireEvent.changeText(screen.getByLabelText('Player’s name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Add player' }));
}

beforeEach(() => useHostModeStore.setState({ accounts: {} }));

it('starts a game with players entered by name', async () => {
  await renderSetup();

  addPlayer('  Mamie   Odette ');
  fireEvent.press(screen.getByRole('button', { name: 'Start Trivia' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('HostGame'));
  expect(useHostModeStore.getState().accounts[buildUser().id]?.game?.players).toMatchObject([
    { name: 'Mamie Odette' },
  ]);
});

it('refuses a name that is already playing', async () => {
  await renderSetup();

  addPlayer('Lou');
  addPlayer('LOU');

  expect(screen.getByRole('alert')).toHaveTextContent(/LOU is already playing/);
});

it('says how many players a game still needs', async () => {
  await renderSetup();

  addPlayer('Lou');
  fireEvent.press(screen.getByRole('radio', { name: /Most Likely To/ }));

  expect(screen.getByRole('button', { name: 'Add 2 more players' })).toBeDisabled();
});

it('asks before replacing a paused game', async () => {
  startHostGame(buildUser().id, () => buildHostGame({ type: 'charades' }));
  await renderSetup();

  addPlayer('Lou');
  fireEvent.press(screen.getByRole('button', { name: 'Start Trivia' }));

  expect(await screen.findByText(/Your paused game of Charades/)).toBeTruthy();
});

it('explains that the packs need one connection', async () => {
  onlineManager.setOnline(false);

  renderScreen(GameNightScreen);

  expect(await screen.findByText('Connect once to get the games')).toBeTruthy();
});
