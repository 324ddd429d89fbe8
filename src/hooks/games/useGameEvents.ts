import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { gameKeys } from '../../api/games';
import { useIsConnected } from '../realtime/useIsConnected';
import { useServerEvent } from '../realtime/useServerEvent';
import { storeGame } from './gameCache';

/** Keeps every cached game current, and refetches after events may have been missed. */
export function useGameEvents() {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();

  useServerEvent('game:state', (snapshot) => storeGame(queryClient, snapshot));

  useEffect(() => {
    if (isConnected) void queryClient.invalidateQueries({ queryKey: gameKeys.all });
  }, [isConnected, queryClient]);
}
