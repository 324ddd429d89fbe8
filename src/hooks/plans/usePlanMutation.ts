import { useMutation, useQueryClient } from '@tanstack/react-query';

import { planKeys, type Plan } from '../../api/plans';

/** Runs a request that responds with the changed plan, and stores that plan in the cache. */
export function usePlanMutation<Input = void>(sendRequest: (input: Input) => Promise<Plan>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(input),
    onSuccess: (plan) => {
      queryClient.setQueryData(planKeys.detail(plan.id), plan);
      void queryClient.invalidateQueries({ queryKey: planKeys.list });
    },
  });
}
