import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import { accountKeys, type CurrentUser } from '../../api/account';
import { api } from '../../api/client';

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useProfileQuery() {
  return useQuery({
    queryKey: accountKeys.profile,
    queryFn: ({ signal }) => api.get('/api/v1/me', { signal }),
  });
}

/** The signed-in user. A screen that also shows signed out reads the session store instead. */
export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext);
  if (user === null) throw new Error('useCurrentUser() was called while signed out');
  return user;
}

export function useCurrentUserId(): string {
  return useCurrentUser().id;
}

/** Returns a function that fetches the profile, the usage and the other account data again. */
export function useRefreshAccount(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: accountKeys.all });
}
