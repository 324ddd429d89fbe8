import { useEffect } from 'react';

import { api } from '../../api/client';
import { pushNotifications, type DevicePushToken } from '../../services/pushNotifications';
import { createLogger } from '../../utils/logger';
import { useIsOnline } from '../useIsOnline';
import { usePushPermission } from './usePushPermission';

const logger = createLogger('push');

async function registerToken(token: DevicePushToken | null): Promise<void> {
  if (token) await api.put('/api/v1/me/push-token', { body: token });
}

function logFailure(error: unknown): void {
  logger.warn('Push token registration failed', error);
}

/** Keeps the server's copy of this device's token current while pushes are permitted. */
export function usePushRegistration(): void {
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;
    pushNotifications.getDeviceToken().then(registerToken).catch(logFailure);
    return pushNotifications.onTokenChange((token) => void registerToken(token).catch(logFailure));
  }, [permission, isOnline]);
}
