import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { openPushRoute } from '../../hooks/push/usePushNavigation';
import { usePushPermission } from '../../hooks/push/usePushPermission';
import { navigationRef } from '../../navigation/navigationRef';
import { usePushPromptStore } from '../../stores/pushPromptStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildMessage } from '../../testing/messages';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderWithProviders } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { Overlay } from '../Overlay';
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

function buildResponse(route: string) {
  const response = { notification: { request: { content: { data: { route } } } } };
  return response as unknown as Notifications.NotificationResponse;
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

it.each([
  ['/chats/c1', 'Thread', { chatId: 'c1' }],
  ['/chats/c1/settings', 'ChatSettings', { chatId: 'c1' }],
  ['/chats/c1/games/g1', 'Game', { chatId: 'c1', gameId: 'g1' }],
  ['/plans/p1', 'Plan', { planId: 'p1' }],
  ['/plans?tab=weekly', 'Plans', { tab: 'weekly' }],
  ['/friends', 'Friends', undefined],
])('opens the screen of a push for %s that launched the app', async (route, name, params) => {
  const dispatch = jest.spyOn(navigationRef, 'dispatch').mockImplementation();
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(buildResponse(route));

  await renderManager();

  expect(dispatch.mock.lastCall?.[0]).toMatchObject({
    type: 'NAVIGATE',
    payload: { params: { screen: name, params } },
  });
});

it('closes an open sheet, which would cover the screen of a tapped push', () => {
  jest.spyOn(navigationRef, 'dispatch').mockImplementation();
  const onClose = jest.fn();
  renderWithProviders(<Overlay onClose={onClose} />);

  openPushRoute('/friends');

  expect(onClose).toHaveBeenCalledTimes(1);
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
