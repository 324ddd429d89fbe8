import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Card } from '../Card';
import { HostLine } from '../games/round/HostLine';
import { RoundScreen } from '../games/round/RoundScreen';
import { Appear } from '../games/scoreboard/Appear';
import { ProgressBar } from '../ProgressBar';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { HandScore } from './ScoreSheet';
import { formatScore, getTeamOrder, type SpadesView } from './table';
import { useSpadesNames } from './useSpadesNames';

/** The screen between two hands: the hand's score, and each team's distance to the target. */
export function HandSummary({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { getTeamName } = useSpadesNames(view);
  const scores = view.teams.map((team) => team.score);
  const highestScore = Math.max(...scores);
  const margin = highestScore - Math.min(...scores);
  const comment =
    margin === 0
      ? t('summary.tie', { score: formatScore(highestScore) })
      : t('summary.lead', { names: getTeamName(scores.indexOf(highestScore)), margin });

  return (
    <RoundScreen>
      <HostLine text={comment} />
      <Appear>
        <HandScore view={view} handIndex={view.handResults.length - 1} />
      </Appear>
      <Card style={styles.race}>
        <SectionLabel>{t('summary.race', { target: view.targetScore })}</SectionLabel>
        {getTeamOrder(view).map((teamIndex) => {
          const { score = 0, bags = 0 } = view.teams[teamIndex] ?? {};
          return (
            <View key={teamIndex} style={styles.team}>
              <View style={styles.labels}>
                <Text variant="label" numberOfLines={1} style={styles.name}>
                  {getTeamName(teamIndex)}
                </Text>
                <Text variant="caption" color="textMuted">
                  {t('team.bags', { count: bags })}
                </Text>
              </View>
              <ProgressBar label={getTeamName(teamIndex)} progress={score / view.targetScore} />
            </View>
          );
        })}
      </Card>
    </RoundScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  race: { gap: spacing.md },
  team: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
