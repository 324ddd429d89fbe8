import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { limitPersistedThreads } from '../messaging/limitPersistedThreads';

/** Increment when a cached response changes shape: the stored cache is then discarded. */
const CACHE_FORMAT_VERSION = '1';

const getStorageKey = (userId: string) => `emcee.queries.${userId}`;

/** Builds the options that store the cache of `userId`. Nothing is stored for null. */
export function buildPersistOptions(
  userId: string | null,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: userId === null ? null : AsyncStorage,
      key: getStorageKey(userId ?? ''),
      serialize: (client) => JSON.stringify(limitPersistedThreads(client)),
    }),
    buster: CACHE_FORMAT_VERSION,
    // The account and the host-mode packs must outlast any time offline.
    maxAge: Infinity,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, which is when its data is needed.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function removePersistedQueries(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
