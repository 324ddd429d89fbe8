import { createContext, use } from 'react';

import type { SocketClient } from '../../api/socket';

export const SocketContext = createContext<SocketClient | null>(null);

export function useSocket(): SocketClient {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket requires a SocketContext provider.');
  return socket;
}
