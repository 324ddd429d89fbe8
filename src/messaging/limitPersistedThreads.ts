import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { chatKeys } from '../api/chatKeys';
import { keepLatestMessages, type ThreadState } from './threadState';

const MESSAGES_PER_THREAD = 50;
/** Android cannot read a stored value above 2 MB, and other queries share this one. */
const MAX_THREAD_CHARACTERS = 600_000;

/** Keeps the latest messages of the most recently updated threads, and every other query. */
export function limitPersistedThreads(client: PersistedClient): PersistedClient {
  const { queries } = client.clientState;
  const keptQueries = queries.filter(({ queryKey }) => queryKey[0] !== chatKeys.threads[0]);
  const threadQueries = queries
    .filter(({ queryKey }) => queryKey[0] === chatKeys.threads[0])
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let characterCount = 0;
  for (const query of threadQueries) {
    const data = keepLatestMessages(query.state.data as ThreadState, MESSAGES_PER_THREAD);
    characterCount += JSON.stringify(data).length;
    if (characterCount > MAX_THREAD_CHARACTERS) break;
    // A range in the middle of the history would open there after a restart.
    if (!data.hasNewer) keptQueries.push({ ...query, state: { ...query.state, data } });
  }
  return { ...client, clientState: { ...client.clientState, queries: keptQueries } };
}
