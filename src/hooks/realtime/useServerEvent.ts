import { useEffect, useEffectEvent } from 'react';

import type { ServerEvents } from '../../api/socket';
import { useSocket } from './useSocket';

/** Calls the latest `handler` for each `name` event while the component is mounted. */
export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => socket.subscribe(name, (payload) => handleEvent(payload)), [socket, name]);
}
