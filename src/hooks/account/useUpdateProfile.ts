import { useMutation } from '@tanstack/react-query';

import { accountKeys, type CurrentUser, type ProfileUpdate } from '../../api/account';
import { api } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { useSessionStore } from '../../stores/sessionStore';

/** Caches the changed `user`, unless their session ended during the request. */
export async function storeProfile(user: CurrentUser): Promise<void> {
  if (useSessionStore.getState().session?.userId !== user.id) return;
  await queryClient.cancelQueries({ queryKey: accountKeys.profile });
  queryClient.setQueryData(accountKeys.profile, user);
  // Member lists, suggestions and weekly ideas all derive from the profile.
  void queryClient.invalidateQueries();
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (body: ProfileUpdate) => api.patch('/api/v1/me', { body }),
    onSuccess: storeProfile,
  });
}
