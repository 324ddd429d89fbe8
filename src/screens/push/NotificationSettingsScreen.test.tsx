import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { renderScreen } from '../../testing/render';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const SETTINGS_URL = '/api/v1/me/notification-settings';

function renderSettings({ isAvailable = true } = {}) {
  apiMock.onGet(SETTINGS_URL).reply(200, { isAvailable, disabledCategories: [] });
  renderScreen<'NotificationSettings'>(NotificationSettingsScreen);
}

it('saves a category that is turned off', async () => {
  apiMock.onPatch(SETTINGS_URL).reply(204);
  renderSettings();

  await userEvent.press(await screen.findByRole('switch', { name: 'Games' }));

  expect(getRequestBodies('patch', SETTINGS_URL)).toEqual([
    { category: 'games', isEnabled: false },
  ]);
});

it('turns the switch back when saving fails', async () => {
  apiMock.onPatch(SETTINGS_URL).networkError();
  renderSettings();

  await userEvent.press(await screen.findByRole('switch', { name: 'Games' }));

  await waitFor(() => expect(screen.getByRole('switch', { name: 'Games' })).toBeChecked());
});

it('offers the system settings when the permission is blocked', async () => {
  const permission = { granted: false, canAskAgain: false };
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValueOnce(permission as Notifications.NotificationPermissionsStatus);

  renderSettings();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('says when the server sends no pushes', async () => {
  renderSettings({ isAvailable: false });

  expect(await screen.findByText('Notifications aren’t available')).toBeOnTheScreen();
});
