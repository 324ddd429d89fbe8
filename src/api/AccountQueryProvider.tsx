import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, type PropsWithChildren } from 'react';

import { useSessionStore } from '../stores/sessionStore';
import { queryClient } from './queryClient';
import { buildPersistOptions, removePersistedQueries } from './queryPersistence';

function clearCacheOnAccountChange(): () => void {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (previousSession === null || previousSession.userId === session?.userId) return;
    queryClient.clear();
    void removePersistedQueries(previousSession.userId);
  });
}

/** Provides the signed-in account's query cache, and remounts `children` for each account. */
export function AccountQueryProvider({ children }: PropsWithChildren) {
  const userId = useSessionStore((state) => state.session?.userId ?? null);
  const persistOptions = useMemo(() => buildPersistOptions(userId), [userId]);
  useEffect(() => clearCacheOnAccountChange(), []);
  return (
    <PersistQueryClientProvider key={userId} client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
