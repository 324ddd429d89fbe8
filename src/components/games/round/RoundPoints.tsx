import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GamePlayer } from '../../../api/games';
import { Text } from '../../Text';
import { formatScoreChange } from '../scoreboard/formatScoreChange';

/** The viewer's result at a reveal, for a screen on which the scores are out of view. */
export function RoundPoints({ player: { roundPoints, score } }: { player: GamePlayer }) {
  const { t } = useTranslation('games');
  const changeColor = roundPoints > 0 ? 'success' : 'danger';
  return (
    <View accessible role="status">
      <Text variant="heading" color={roundPoints === 0 ? 'text' : changeColor}>
        {roundPoints === 0 ? t('round.noPoints') : formatScoreChange(roundPoints)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('round.total', { score })}
      </Text>
    </View>
  );
}
