import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { navigationRef } from '../../navigation/navigationRef';
import { usePushPromptStore } from '../../stores/pushPromptStore';
import { runSignOutListeners } from '../../stores/sessionStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildMessage } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderWithProviders } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { PushManager } from './PushManager';

const TOKEN_URL = '/api/v1/me/push-token';
const user = buildUser();

async function renderManager() {
  const { server, renderOptions } = createRealtimeSetup();
  apiMock.onPut(TOKEN_URL).reply(204);
  renderWithProviders(<PushManager />, { ...renderOptions, user });
  await waitFor(() => expect(Notifications.getPermissionsAsync).toHaveBeenCalled());
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return server;
}

function mockUndecidedPermission() {
  const permission = { granted: false, canAskAgain: true };
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce(permission as Notifications.NotificationPermissionsStatus);
}

afterEach(() => {
  jest.clearAllMocks();
  usePushPromptStore.setState({ hasPrompted: false });
});

it('registers the device token when pushes are permitted', async () => {
  await renderManager();

  await waitFor(() =>
    expect(getRequestBodies('put', TOKEN_URL)).toEqual([{ platform: 'ios', value: 'push-token' }]),
  );
});

it('gives the token up on sign-out', async () => {
  await renderManager();

  await runSignOutListeners();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('opens the screen of the push that launched the app', async () => {
  const dispatch = jest.spyOn(navigationRef, 'dispatch').mockImplementation();
  const response = { notification: { request: { content: { data: { route: '/chats/c1' } } } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce(response as unknown as Notifications.NotificationResponse);

  await renderManager();

  expect(dispatch.mock.calls[0]?.[0]).toMatchObject({
    type: 'NAVIGATE',
    payload: { params: { screen: 'Thread', params: { chatId: 'c1' } } },
  });
});

it("offers notifications after the user's first message", async () => {
  mockUndecidedPermission();
  const server = await renderManager();

  act(() => server.emit('message:new', buildMessage({ authorId: user.id })));

  expect(await screen.findByText('Know when they reply?')).toBeOnTheScreen();
});

it('does not offer notifications twice', async () => {
  mockUndecidedPermission();
  usePushPromptStore.setState({ hasPrompted: true });
  const server = await renderManager();

  act(() => server.emit('message:new', buildMessage({ authorId: user.id })));

  expect(screen.queryByText('Know when they reply?')).toBeNull();
});
