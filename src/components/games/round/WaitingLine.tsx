import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { Text } from '../../Text';

/** Names the players whom the step waits for, unless the viewer is one of them. */
export function WaitingLine() {
  const { t } = useTranslation('games');
  const { game, me, getNames } = useGameSession();
  const pendingIds = game.players.filter(({ isPending }) => isPending).map(({ id }) => id);
  if (me?.isPending || pendingIds.length === 0 || game.state === 'reveal') return null;
  return (
    <Text variant="secondary" color="textMuted" align="center">
      {t('round.waitingFor', { names: getNames(pendingIds) })}
    </Text>
  );
}
