import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createPlanLink, revokePlanLink } from '../../api/plans';

/** Loads the plan's link. The server creates one only if the plan has no valid link. */
export function usePlanLink(planId: string) {
  const queryClient = useQueryClient();
  const queryKey = ['planLink', planId];
  const query = useQuery({
    queryKey,
    queryFn: () => createPlanLink(planId),
    meta: { persist: false },
  });
  const resetLink = useMutation({
    mutationFn: () => revokePlanLink(planId),
    onSuccess: () => queryClient.resetQueries({ queryKey }),
  });
  return { query, resetLink };
}
