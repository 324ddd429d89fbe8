import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createLogger } from '../../utils/logger';
import { useRefreshAccount } from '../account/useCurrentUser';
import { useIsConnected } from '../realtime/useIsConnected';
import { useServerEvent } from '../realtime/useServerEvent';

const logger = createLogger('billing');

/** Keeps the tier current, and submits any purchase that the server has not yet received. */
export function useBillingSync(): void {
  const { billing } = useServices();
  const refreshAccount = useRefreshAccount();
  const isConnected = useIsConnected();

  useServerEvent('tier:update', () => void refreshAccount());

  useEffect(() => {
    if (!isConnected) return;
    billing
      ?.submitPurchases()
      .catch((error: unknown) => logger.debug('submitPurchases failed', error));
  }, [billing, isConnected]);
}
