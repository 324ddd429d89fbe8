import { useQuery } from '@tanstack/react-query';

import { accountKeys } from '../../api/account';
import { api } from '../../api/client';

export function useUsageQuery({ enabled = true } = {}) {
  return useQuery({
    enabled,
    queryKey: accountKeys.usage,
    queryFn: ({ signal }) => api.get('/api/v1/me/usage', { signal }),
  });
}

export function useTiersQuery() {
  return useQuery({
    queryKey: accountKeys.tiers,
    queryFn: ({ signal }) => api.get('/api/v1/tiers', { signal }),
  });
}
