import { useEffect, useEffectEvent } from 'react';

import type { GameAction } from '../../api/games';
import { useGameSession } from './useGameSession';

const LEAD_TIME_MS = 1200;

/** Sends `draft` just before the deadline, so that unfinished work still counts. */
export function useSubmitBeforeDeadline(draft: GameAction | null) {
  const { canAct, countdown, submitAction } = useGameSession();
  const endsAt = countdown?.endsAt;
  const submitDraft = useEffectEvent(() => {
    if (canAct && draft) submitAction(draft);
  });

  useEffect(() => {
    if (endsAt === undefined) return;
    const timer = setTimeout(submitDraft, endsAt - LEAD_TIME_MS - Date.now());
    return () => clearTimeout(timer);
  }, [endsAt]);
}
