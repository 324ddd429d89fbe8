import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { pushNotifications } from '../../services/pushNotifications';
import { createLogger } from '../../utils/logger';

const logger = createLogger('push');

function releaseToken(): void {
  pushNotifications
    .unregisterDevice()
    .catch((error: unknown) => logger.debug('unregisterDevice failed', error));
}

/**
 * Invalidates the device's push token while signed out, because an offline sign-out never reaches
 * the server. Android needs a connection for that, so it is repeated on reconnection.
 */
export function usePushTokenRelease(): void {
  useEffect(() => {
    releaseToken();
    return onlineManager.subscribe((isOnline) => isOnline && releaseToken());
  }, []);
}
