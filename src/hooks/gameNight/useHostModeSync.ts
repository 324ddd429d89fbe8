import { useEffect } from 'react';

import { ApiError } from '../../api/ApiError';
import { postHostResult } from '../../api/hostMode';
import { i18n } from '../../i18n';
import { settlePendingResult } from '../../stores/hostModeStore';
import { showToast } from '../../stores/toastStore';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useIsOnline } from '../useIsOnline';
import { useHostAccount, useHostContentQuery } from './useHostMode';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** The caller has left the chat, the chat is deleted, or the result is invalid. */
const PERMANENT_STATUSES = [403, 404, 409, 422];

/** Keeps the packs on the phone, and posts the queued results whenever there is a connection. */
export function useHostModeSync(): void {
  useHostContentQuery();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const nextResult = useHostAccount((account) => account.pendingResults[0]);

  useEffect(() => {
    if (!isOnline || nextResult === undefined) return;
    const { chatId, body } = nextResult;
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendResult(retryDelayMs: number): Promise<void> {
      try {
        await postHostResult(chatId, body);
        settlePendingResult(userId, body.clientId, 'posted');
      } catch (error) {
        if (error instanceof ApiError && PERMANENT_STATUSES.includes(error.status ?? 0)) {
          settlePendingResult(userId, body.clientId, 'refused');
          showToast(i18n.t('gameNight:result.refused'));
        } else if (isActive) {
          const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
          retryTimer = setTimeout(() => void sendResult(nextDelayMs), retryDelayMs);
        }
      }
    }

    void sendResult(FIRST_RETRY_DELAY_MS);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [isOnline, nextResult, userId]);
}
