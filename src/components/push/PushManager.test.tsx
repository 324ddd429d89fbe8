import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { usePushPermission } from '../../hooks/push/usePushPermission';
import { navigationRef } from '../../navigation/navigationRef';
import { usePushPromptStore } from '../../stores/pushPromptStore';
import { runSignOutListeners } from '../../stores/sessionStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildMessage } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderWithProviders } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { Text } from '../Text';
import { PushManager } from './PushManager';

const TOKEN_URL = '/api/v1/me/push-token';
const user = buildUser();

/** Shows the permission, so that a test can wait until the manager has read it. */
function ManagerWithPermission() {
  const { permission } = usePushPermission();
  return (
    <>
      <PushManager />
      <Text>Permission: {permission}</Text>
    </>
  );
}

async function renderManager() {
  const { server, renderOptions } = createRealtimeSetup();
  apiMock.onPut(TOKEN_URL).reply(204);
  renderWithProviders(<ManagerWithPermission />, { ...renderOptions, user });
  await screen.findByText(/^Permission: \w+$/);
  return server;
}

function mockUndecidedPermission() {
  const permission = { granted: false, canAskAgain: true };
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce(permission as Notifications.NotificationPermissionsStatus);
}

afterEach(() => {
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

  act(() => server.emit('message:new', buildMessage(1, { authorId: user.id })));

  expect(await screen.findByText('Know when they reply?')).toBeOnTheScreen();
});

it('does not offer notifications twice', async () => {
  mockUndecidedPermission();
  usePushPromptStore.setState({ hasPrompted: true });
  const server = await renderManager();

  act(() => server.emit('message:new', buildMessage(1, { authorId: user.id })));

  expect(screen.queryByText('Know when they reply?')).toBeNull();
});
