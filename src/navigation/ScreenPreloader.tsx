import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { listPhaseRoutes } from './phases';

export const IDLE_DELAY_MS = 2000;

function preloadScreens(): void {
  // A screen that fails here loads again when it opens, or in the next idle period.
  void Promise.allSettled(listPhaseRoutes('signedIn').map(([, { load }]) => load()));
}

/** Loads every screen once no query has run for a while, so that each opens at once and offline. */
export function ScreenPreloader() {
  const isOnline = useIsOnline();
  const isIdle = useIsFetching() === 0;
  useEffect(() => {
    if (!isOnline || !isIdle) return;
    const timer = setTimeout(preloadScreens, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isIdle, isOnline]);
  return null;
}
