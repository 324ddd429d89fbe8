import { act, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';

import { startSession, useSessionStore } from '../../stores/sessionStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { renderHookWithProviders } from '../../testing/render';
import { buildToken, buildUser } from '../../testing/users';
import { getDeviceTimeZone } from '../../utils/dates';
import { useSessionMaintenance } from './useSessionMaintenance';

beforeEach(() => {
  apiMock.onPatch('/api/v1/me').reply(200, buildUser());
});

it('renews an old token when the app returns to the foreground', async () => {
  const renewedToken = buildToken('user-sam');
  apiMock.onPost('/api/v1/auth/session/renewal').reply(200, { token: renewedToken });
  renderHookWithProviders(useSessionMaintenance);
  await act(() => startSession(buildToken('user-sam', new Date('2020-01-01'))));

  focusManager.setFocused(true);

  await waitFor(() => expect(useSessionStore.getState().session?.token).toBe(renewedToken));
});

it('reports the device’s time zone when the profile has another', async () => {
  renderHookWithProviders(useSessionMaintenance, {
    user: buildUser({ timeZone: 'Pacific/Chatham' }),
  });

  await waitFor(() =>
    expect(getRequestBodies('patch', '/api/v1/me')).toEqual([{ timeZone: getDeviceTimeZone() }]),
  );
});
