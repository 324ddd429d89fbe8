import { onlineManager, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { api } from '../../api/client';
import { roomKeys } from '../../api/rooms';
import type { OutboxEntry } from '../../messaging/outbox';
import { useIsConnected } from '../realtime/useIsConnected';
import { useOutbox, useOutboxEntries } from '../thread/useOutbox';
import { useIsOnline } from '../useIsOnline';

const HEAT_CHECK_TIMEOUT_MS = 4000;
const NETWORK_RETRY_COUNT = 7;
const NETWORK_RETRY_DELAY_MS = 500;

/** The result is a persisted query, so a held draft keeps its rewrite across a restart. */
function buildHeatCheckOptions({ chatId, clientId, content }: OutboxEntry) {
  const draft = content.text ?? '';
  return queryOptions({
    queryKey: roomKeys.heatCheck(clientId, draft),
    queryFn: () =>
      api.post('/api/v1/chats/{chat_id}/heat-checks', {
        path: { chat_id: chatId },
        body: { draft },
        timeout: HEAT_CHECK_TIMEOUT_MS,
      }),
    staleTime: Infinity,
    // A request can fail before the device reports that it is offline. Retries cover that gap,
    // and pause once it does.
    retry: (failureCount, error) =>
      hasErrorCode(error, 'network') && failureCount < NETWORK_RETRY_COUNT,
    retryDelay: NETWORK_RETRY_DELAY_MS,
  });
}

export function useSuggestedRewrite(entry: OutboxEntry): string | null {
  return useQuery(buildHeatCheckOptions(entry)).data?.rewrite ?? null;
}

/** Checks the outbox's `checking` entries in order while connected, and queues or holds each. */
export function useHeatChecks(): void {
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isConnected = useIsConnected();
  const entry = useOutboxEntries().find(({ status }) => status === 'checking');

  useEffect(() => {
    if (!entry || !isOnline || !isConnected) return;
    let isCurrent = true;
    const updateStatus = (status: 'held' | 'queued') => {
      if (isCurrent) outbox.update(entry.clientId, { status });
    };
    queryClient.fetchQuery(buildHeatCheckOptions(entry)).then(
      ({ isFlagged }) => updateStatus(isFlagged ? 'held' : 'queued'),
      () => {
        // A failed check sends the draft unchanged. Offline, it is checked after reconnecting.
        if (onlineManager.isOnline()) updateStatus('queued');
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [entry, isOnline, isConnected, outbox, queryClient]);
}
