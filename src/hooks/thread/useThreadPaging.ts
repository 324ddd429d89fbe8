import { useMutation } from '@tanstack/react-query';

import { useMessaging } from './useMessaging';

export interface ThreadPaging {
  hasFailed: boolean;
  /** Loads the next page unless one is loading or the last attempt failed. */
  loadPage(): void;
  retryPage(): void;
}

export function useThreadPaging(
  chatId: string,
  direction: 'older' | 'newer',
  hasMore: boolean,
): ThreadPaging {
  const { sync } = useMessaging();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => sync.loadPage(chatId, direction),
    meta: { handlesError: true },
  });
  return {
    hasFailed: isError,
    loadPage: () => {
      if (hasMore && !isPending && !isError) mutate();
    },
    retryPage: () => mutate(),
  };
}
