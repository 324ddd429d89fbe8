import { onlineManager } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { unregisterForNotificationsAsync } from 'expo-notifications';

import { usePushTokenRelease } from './usePushTokenRelease';

beforeEach(() => jest.mocked(unregisterForNotificationsAsync).mockClear());

it('invalidates the push token', async () => {
  renderHook(usePushTokenRelease);

  await waitFor(() => expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1));
});

it('tries again on reconnection after an offline sign-out', async () => {
  jest.mocked(unregisterForNotificationsAsync).mockRejectedValueOnce(new Error('No network'));
  jest.spyOn(console, 'debug').mockImplementationOnce(() => undefined);
  onlineManager.setOnline(false);
  renderHook(usePushTokenRelease);

  onlineManager.setOnline(true);

  await waitFor(() => expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(2));
});
