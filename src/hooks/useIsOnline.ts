import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);
const getOnlineState = () => onlineManager.isOnline();

/** Whether the device has a network and the server answers. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
