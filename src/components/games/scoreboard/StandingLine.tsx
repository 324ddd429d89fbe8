import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { StandingAvatar } from './StandingAvatar';
import type { Ranked, ScoredPlayer } from './standings';

interface StandingLineProps {
  player: Ranked<ScoredPlayer>;
  scoreText: string;
  detail?: string;
  avatarSize?: number;
}

/** A player's or a team's rank, name and score. A winner has a trophy instead of a rank. */
export function StandingLine({ player, scoreText, detail, avatarSize = 28 }: StandingLineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.rank}>
        {player.rank === 1 && player.score > 0 ? (
          <Icon name="trophy" size={18} color="accent" />
        ) : (
          <Text color="textMuted">{player.rank}</Text>
        )}
      </View>
      <StandingAvatar player={player} size={avatarSize} />
      <View style={styles.names}>
        <Text align="left" numberOfLines={player.members ? 3 : 1}>
          {player.isViewer ? t('you') : player.name}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text weight="semibold">{scoreText}</Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rank: { minWidth: 22, alignItems: 'center' },
  names: { flex: 1 },
}));
