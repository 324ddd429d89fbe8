import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { accountKeys, type CurrentUser } from '../../api/account';
import { api } from '../../api/client';
import { isRenewalDue, startSession, useSessionStore } from '../../stores/sessionStore';
import { getDeviceTimeZone } from '../../utils/dates';
import { createLogger } from '../../utils/logger';
import { useIsOnline } from '../useIsOnline';

const logger = createLogger('session');

async function renewTokenIfDue(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session === null || !isRenewalDue(session.token)) return;
  const { token } = await api.post('/api/v1/auth/session/renewal');
  // The user may have signed out during the request.
  if (useSessionStore.getState().session === session) await startSession(token);
}

async function syncTimeZone(queryClient: QueryClient): Promise<void> {
  const timeZone = getDeviceTimeZone();
  if (queryClient.getQueryData<CurrentUser>(accountKeys.profile)?.timeZone === timeZone) return;
  await api.patch('/api/v1/me', { body: { timeZone } });
  await queryClient.invalidateQueries({ queryKey: accountKeys.profile });
}

/** Renews the token and reports the time zone on launch, on reconnect and on foreground. */
export function useSessionMaintenance(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    const maintainSession = () => {
      Promise.all([renewTokenIfDue(), syncTimeZone(queryClient)]).catch((error: unknown) =>
        logger.debug('Session maintenance failed', error),
      );
    };
    maintainSession();
    return focusManager.subscribe((isFocused) => isFocused && maintainSession());
  }, [isOnline, queryClient]);
}
