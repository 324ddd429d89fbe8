import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';
import { formatScore, getContractProgress, MAX_TABLE_FONT_SCALE, type SpadesView } from './table';
import { useSpadesNames } from './useSpadesNames';

export function TeamScores({ view, isCompact }: { view: SpadesView; isCompact: boolean }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { teams } = useSpadesNames(view);
  return (
    <View style={styles.teams}>
      {teams.map(({ teamIndex, name, score, bagCount }) => {
        const { bid, trickCount } = getContractProgress(view, teamIndex);
        const details = [
          view.stage !== 'bidding' && t('team.tricks', { tricks: trickCount, bid }),
          t('team.bags', { count: bagCount }),
        ].filter(Boolean);
        return (
          <Card key={teamIndex} style={[styles.team, isCompact && styles.compactTeam]}>
            <Text
              variant="overline"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            >
              {name}
            </Text>
            <View style={isCompact && styles.compactScore}>
              <Text variant="title" weight="bold" maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}>
                {formatScore(score)}
              </Text>
              <Text
                variant={isCompact ? 'micro' : 'caption'}
                color="textMuted"
                maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
                style={isCompact && styles.compactDetails}
              >
                {details.join(isCompact ? '\n' : ' · ')}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  teams: { flexDirection: 'row', gap: spacing.sm },
  team: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
  compactTeam: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  compactScore: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  compactDetails: { flex: 1, textAlign: 'right' },
}));
