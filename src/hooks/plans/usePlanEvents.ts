import { useQueryClient } from '@tanstack/react-query';

import { planKeys } from '../../api/plans';
import { weeklyIdeasKey } from '../../api/weeklyIdeas';
import { useInvalidateOnConnect } from '../realtime/useInvalidateOnConnect';
import { useServerEvent } from '../realtime/useServerEvent';

/** Keeps plans and weekly ideas current. The events carry only ids, so order is irrelevant. */
export function usePlanEvents(): void {
  const queryClient = useQueryClient();

  useServerEvent('plan:update', ({ planId }) => {
    void queryClient.invalidateQueries({ queryKey: planKeys.detail(planId) });
    void queryClient.invalidateQueries({ queryKey: planKeys.list });
  });

  useServerEvent('idea:update', () => {
    void queryClient.invalidateQueries({ queryKey: weeklyIdeasKey });
  });

  useInvalidateOnConnect(planKeys.all);
  useInvalidateOnConnect(weeklyIdeasKey);
}
