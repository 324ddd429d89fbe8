import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { Button } from '../../Button';

/** Ends a reveal early, once every player has pressed it. */
export function ReadyButton() {
  const { t } = useTranslation('games');
  const { game, me, canAct, getNames, submitAction } = useGameSession();
  if (!me?.isPending && !me?.hasActed) return null;
  const pendingIds = game.players.filter(({ isPending }) => isPending).map(({ id }) => id);
  return (
    <Button
      label={me.hasActed ? t('round.waitingFor', { names: getNames(pendingIds) }) : t('round.next')}
      variant={me.hasActed ? 'secondary' : 'inverse'}
      disabled={!canAct}
      onPress={() => submitAction({ isReady: true })}
    />
  );
}
