import { useQuery } from '@tanstack/react-query';

import { fetchPlan, fetchPlanPreview, fetchPlans, planKeys } from '../../api/plans';

export function usePlansQuery() {
  return useQuery({ queryKey: planKeys.list, queryFn: fetchPlans });
}

export function usePlanQuery(planId: string) {
  return useQuery({ queryKey: planKeys.detail(planId), queryFn: () => fetchPlan(planId) });
}

export function usePlanPreviewQuery(code: string) {
  return useQuery({
    queryKey: planKeys.preview(code),
    queryFn: () => fetchPlanPreview(code),
    meta: { persist: false },
  });
}
