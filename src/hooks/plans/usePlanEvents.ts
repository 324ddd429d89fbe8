import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { planKeys } from '../../api/plans';
import { weeklyIdeasKey } from '../../api/weeklyIdeas';
import { useIsConnected } from '../realtime/useIsConnected';
import { useServerEvent } from '../realtime/useServerEvent';

/** Keeps plans and weekly ideas current. The events carry only ids, so order is irrelevant. */
export function usePlanEvents() {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();

  useServerEvent('plan:update', ({ planId }) => {
    void queryClient.invalidateQueries({ queryKey: planKeys.detail(planId) });
    void queryClient.invalidateQueries({ queryKey: planKeys.list });
  });

  useServerEvent('idea:update', () => {
    void queryClient.invalidateQueries({ queryKey: weeklyIdeasKey });
  });

  useEffect(() => {
    if (!isConnected) return;
    // Events that were sent while the socket was down are lost.
    void queryClient.invalidateQueries({ queryKey: planKeys.all });
    void queryClient.invalidateQueries({ queryKey: weeklyIdeasKey });
  }, [isConnected, queryClient]);
}
