import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Card } from '../../Card';
import { Text } from '../../Text';
import { toAvatarPerson, type Ranked, type ScoredPlayer } from './standings';

interface StandingRowProps {
  player: Ranked<ScoredPlayer>;
  scoreText: string;
  detail?: string;
}

export function StandingRow({ player, scoreText, detail }: StandingRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card tone={player.rank === 1 && player.score > 0 ? 'soft' : 'panel'} style={styles.row}>
      <Text color="textMuted" style={styles.rank}>
        {player.rank}
      </Text>
      <Avatar person={toAvatarPerson(player)} size={32} />
      <View style={styles.names}>
        <Text numberOfLines={1}>{player.isViewer ? t('you') : player.name}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text weight="semibold">{scoreText}</Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  rank: { minWidth: 14 },
  names: { flex: 1 },
}));
