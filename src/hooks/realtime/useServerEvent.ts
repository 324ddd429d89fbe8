import { useEffect, useLayoutEffect, useRef } from 'react';

import type { ServerEvents } from '../../api/socket';
import { useSocket } from './useSocket';

/** Calls the latest `handler` for each `name` event while the component is mounted. */
export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): void {
  const socket = useSocket();
  // In React 19.2, `useEffectEvent` keeps its first handler inside a memoized component.
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(() => socket.subscribe(name, (payload) => handlerRef.current(payload)), [socket, name]);
}
