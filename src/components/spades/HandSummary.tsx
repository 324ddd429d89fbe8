import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameSession } from '../../hooks/games/useGameSession';
import { createStyles } from '../../theme';
import { Badge } from '../Badge';
import { GameHeader } from '../games/GameHeader';
import { HostLine } from '../games/round/HostLine';
import { ReadyButton } from '../games/round/ReadyButton';
import { RoundNotice } from '../games/round/RoundNotice';
import { Appear } from '../games/scoreboard/Appear';
import { CountdownRing } from '../games/scoreboard/CountdownRing';
import { formatScoreChange } from '../games/scoreboard/formatScoreChange';
import { StandingAvatar } from '../games/scoreboard/StandingAvatar';
import { rankPlayers } from '../games/scoreboard/standings';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { ScoreSheet } from './ScoreSheet';
import { formatScore, type SpadesView } from './table';
import type { TeamStanding } from './teamStandings';
import { useSpadesNames } from './useSpadesNames';

/** The screen between two hands: each team's distance to the target, and the score sheet. */
export function HandSummary({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { game, countdown } = useGameSession();
  const { teams } = useSpadesNames(view);
  const { targetScore: target } = view;

  const getComment = () => {
    const [leader, runnerUp] = rankPlayers(teams);
    if (!leader || !runnerUp) return '';
    const { name: names, score } = leader;
    if (score === runnerUp.score) return t('summary.tie', { score: formatScore(score) });
    if (score >= target) return t('summary.win', { names, target });
    return t('summary.lead', { names, margin: score - runnerUp.score, missing: target - score });
  };

  return (
    <Screen
      header={
        <GameHeader
          subtitle={t('subtitle', { hand: game.round, target })}
          actions={countdown && <CountdownRing {...countdown} size={38} muted />}
        />
      }
      footer={
        <>
          <RoundNotice />
          <ReadyButton />
        </>
      }
      contentStyle={styles.content}
    >
      <View style={styles.felt}>
        {teams.map((team) => (
          <TeamProgress key={team.id} view={view} team={team} />
        ))}
      </View>
      <HostLine text={getComment()} />
      <ScoreSheet view={view} />
    </Screen>
  );
}

function TeamProgress({ view, team }: { view: SpadesView; team: TeamStanding }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const points = view.handResults.at(-1)?.teams[team.teamIndex]?.points ?? 0;
  return (
    <View style={styles.team}>
      <StandingAvatar player={team} size={44} />
      <Text variant="label" color="white" align="center" numberOfLines={2}>
        {team.name}
      </Text>
      <View style={styles.score}>
        <Text variant="display" color="white" maxFontSizeMultiplier={1}>
          {formatScore(team.score)}
        </Text>
        <Appear effect="pop" delayMs={300}>
          <Badge label={formatScoreChange(points)} tone={points < 0 ? 'danger' : 'accent'} />
        </Appear>
      </View>
      <ProgressBar
        label={t('summary.progress', { names: team.name, target: view.targetScore })}
        progress={team.score / view.targetScore}
        style={styles.progress}
      />
      <Text variant="caption" color="white">
        {t('team.bags', { count: team.bagCount })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { gap: spacing.md },
  felt: {
    flexDirection: 'row',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.xxl,
    backgroundColor: colors.felt,
  },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  score: { alignItems: 'center' },
  progress: { alignSelf: 'stretch', marginTop: spacing.sm, backgroundColor: colors.scrim },
}));
