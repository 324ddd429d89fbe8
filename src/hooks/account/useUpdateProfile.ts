import { useMutation, useQueryClient } from '@tanstack/react-query';

import { accountKeys, type ProfileUpdate } from '../../api/account';
import { api } from '../../api/client';

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileUpdate) => api.patch('/api/v1/me', { body }),
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: accountKeys.profile });
      queryClient.setQueryData(accountKeys.profile, user);
      // Member lists, suggestions and weekly ideas all derive from the profile.
      void queryClient.invalidateQueries();
    },
  });
}
