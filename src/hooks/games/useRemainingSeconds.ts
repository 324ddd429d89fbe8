import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void) {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the whole seconds until `endsAt`, a time in milliseconds on this device's clock. */
export function useRemainingSeconds(endsAt: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)),
  );
}
