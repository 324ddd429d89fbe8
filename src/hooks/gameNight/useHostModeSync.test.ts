import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { HostAction } from '../../host-mode/types';
import { dispatchHostAction, startHostGame, useHostModeStore } from '../../stores/hostModeStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildHostGame } from '../../testing/hostMode';
import { renderHookWithProviders } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { useHostModeSync } from './useHostModeSync';

const RESULTS_URL = '/api/v1/chats/chat-1/host-mode-results';
const USER_ID = buildUser().id;
const RESULT = {
  clientId: 'game-1',
  gameType: 'trivia',
  localPlayers: [{ name: 'Ann', score: 150 }],
};

function finishGame({ chatId = 'chat-1' as string | null, optionIndex = 0 } = {}) {
  startHostGame(USER_ID, () => buildHostGame({ playerNames: ['Ann'], chatId }));
  const actions: HostAction[] = [
    { type: 'continue' },
    { type: 'chooseOption', optionIndex },
    { type: 'continue' },
  ];
  actions.forEach((action) => dispatchHostAction(USER_ID, action));
}

const advanceTime = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => {
  jest.useFakeTimers();
  useHostModeStore.setState({ accounts: {} });
});
afterEach(() => jest.useRealTimers());

it('posts a result once when the connection returns', async () => {
  apiMock.onPost(RESULTS_URL).reply(201, {});
  onlineManager.setOnline(false);
  finishGame();
  renderHookWithProviders(useHostModeSync);
  await advanceTime(60_000);
  expect(apiMock.history.post).toEqual([]);

  act(() => onlineManager.setOnline(true));
  await advanceTime(60_000);

  expect(getRequestBodies('post', RESULTS_URL)).toEqual([RESULT]);
});

it('retries a lost response with the same client id', async () => {
  apiMock.onPost(RESULTS_URL).networkErrorOnce().onPost(RESULTS_URL).reply(201, {});
  finishGame();

  renderHookWithProviders(useHostModeSync);
  await advanceTime(60_000);

  expect(getRequestBodies('post', RESULTS_URL)).toEqual([RESULT, RESULT]);
});

it('retries after 1, 2 and 4 seconds', async () => {
  apiMock.onPost(RESULTS_URL).networkError();
  finishGame();

  renderHookWithProviders(useHostModeSync);
  await advanceTime(8000);

  expect(apiMock.history.post).toHaveLength(4);
});

it('does not retry for a chat that the user has left', async () => {
  apiMock.onPost(RESULTS_URL).reply(404, { code: 'chat_not_found', message: '' });
  finishGame();

  renderHookWithProviders(useHostModeSync);
  await advanceTime(60_000);

  expect(apiMock.history.post).toHaveLength(1);
});

it.each([
  ['was not started from a chat', { chatId: null }],
  ['ended with no points', { optionIndex: 1 }],
])('posts nothing for a game that %s', async (_description, options) => {
  finishGame(options);

  renderHookWithProviders(useHostModeSync);
  await advanceTime(0);

  expect(apiMock.history.post).toEqual([]);
});

it('does not post one account’s result as another account', async () => {
  finishGame();

  renderHookWithProviders(useHostModeSync, { user: buildUser({ id: 'user-other' }) });
  await advanceTime(0);

  expect(apiMock.history.post).toEqual([]);
});
