import { useSyncExternalStore } from 'react';

import { useSocket } from './useSocket';

export function useIsConnected(): boolean {
  const socket = useSocket();
  return useSyncExternalStore(socket.subscribeToConnection, socket.isConnected);
}
