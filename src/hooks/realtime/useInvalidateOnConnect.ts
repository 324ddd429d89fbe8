import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsConnected } from './useIsConnected';

/** Refetches the queries under the constant `queryKey` after a gap in which events were lost. */
export function useInvalidateOnConnect(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  useEffect(() => {
    if (isConnected) void queryClient.invalidateQueries({ queryKey });
  }, [isConnected, queryKey, queryClient]);
}
