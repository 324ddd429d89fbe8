import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../stores/toastStore';
import { openUpgradeSheet } from '../stores/upgradeSheetStore';
import { ApiError, hasErrorCode } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Set to false to keep the query out of the device's storage. */
      persist?: boolean;
    };
    mutationMeta: {
      /** Set when the caller shows the error, so that no toast repeats it. */
      handlesError?: boolean;
    };
  }
}

/** Two weeks, which is below the maximum delay of `setTimeout` (24 days). */
const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  // A timeout has already taken 15 s, so the user gets a Retry button instead.
  return (
    failureCount < 1 && error instanceof ApiError && error.isTransient && error.code !== 'timeout'
  );
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: CACHE_MAX_AGE_MS, retry: shouldRetryQuery },
    // Offline, a mutation fails at once instead of waiting behind a spinner.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      if (hasErrorCode(error, 'quota_exceeded')) openUpgradeSheet(error.details);
      else if (!mutation.meta?.handlesError) showErrorToast(error);
    },
  }),
});
