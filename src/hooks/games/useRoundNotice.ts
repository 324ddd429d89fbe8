import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../useIsOnline';
import { useGameSession } from './useGameSession';

/** Returns the reason why the viewer cannot play at the moment, or null. */
export function useRoundNotice(): string | null {
  const { t } = useTranslation('games');
  const isOnline = useIsOnline();
  const { game, me, isLive } = useGameSession();
  if (isOnline && !isLive) return t('round.reconnecting');
  if (game.isPaused) return t('round.paused', { count: game.minPlayers });
  if (!me) return t('round.watching');
  if (me.status === 'left') return t('round.left');
  return me.status === 'waiting' ? t('round.joinsNext') : null;
}
