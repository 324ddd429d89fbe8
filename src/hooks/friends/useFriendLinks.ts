import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../api/client';
import { friendKeys } from '../../api/friends';

export function useOwnLinkQuery() {
  return useQuery({
    queryKey: friendKeys.ownLink,
    queryFn: () => api.put('/api/v1/me/friend-link'),
  });
}

export function useResetOwnLink() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/api/v1/me/friend-link/reset'),
    onSuccess: (link) => queryClient.setQueryData(friendKeys.ownLink, link),
  });
}

export function useLinkOwnerQuery(code: string) {
  return useQuery({
    queryKey: friendKeys.linkOwner(code),
    queryFn: ({ signal }) => api.get('/api/v1/friend-links/{code}', { path: { code }, signal }),
    meta: { persist: false },
    gcTime: 0,
  });
}
