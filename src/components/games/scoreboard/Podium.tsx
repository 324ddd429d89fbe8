import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../../theme';
import { formatNames } from '../../../utils/formatNames';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { shortenName } from '../shortenName';
import { StageText } from '../StageText';
import { Appear } from './Appear';
import { Confetti } from './Confetti';
import { StandingAvatar } from './StandingAvatar';
import { StandingRow } from './StandingRow';
import { getWinners, rankPlayers, type Ranked, type ScoredPlayer } from './standings';

const WINNER_STEP_SCREEN_FRACTION = 0.2;
const STEP_HEIGHT_FRACTIONS = [1, 0.74, 0.55];

interface PodiumProps {
  players: ScoredPlayer[];
  /** Defaults to naming the winners. */
  headline?: string;
  subtitle?: string;
  /** Defaults to "120 pts". */
  formatScore?: (score: number) => string;
}

/** The headline, the top three on steps, and a row for every other player. */
export function Podium({ players, headline, subtitle, formatScore }: PodiumProps) {
  const { t } = useTranslation(['games', 'common']);
  const styles = useStyles();
  const standings = rankPlayers(players);
  const winners = getWinners(players);
  const [first, second, third, ...others] = standings;
  const getScoreText = formatScore ?? ((score: number) => t('points', { count: score }));

  const getDefaultHeadline = () => {
    const [winner] = winners;
    if (!winner) return t('podium.noWinner');
    if (winners.length > 1) return t('podium.tie');
    return winner.isViewer
      ? t('podium.youWin')
      : t('podium.wins', { name: shortenName(winner.name) });
  };
  // "You" is capitalized, so it starts the sentence.
  const winnerNames = [
    ...winners.filter(({ isViewer }) => isViewer).map(() => t('common:you')),
    ...winners.filter(({ isViewer }) => !isViewer).map(({ name }) => shortenName(name)),
  ];
  const tieSubtitle =
    winners.length > 1 ? t('podium.shared', { names: formatNames(winnerNames) }) : undefined;

  return (
    <View style={styles.podium}>
      {winners.length > 0 && <Confetti />}
      <Appear effect="pop" style={styles.titles}>
        <StageText
          role="heading"
          size={36}
          weight="bold"
          inset={80}
          text={headline ?? getDefaultHeadline()}
        />
        <Text variant="message" color="textMuted" align="center">
          {subtitle ?? tieSubtitle}
        </Text>
      </Appear>
      <View role="list" aria-label={t('podium.label')} style={styles.steps}>
        {[second, first, third].map(
          (player) =>
            player && (
              <PodiumStep
                key={player.id}
                player={player}
                isWinner={winners.some(({ id }) => id === player.id)}
                scoreText={getScoreText(player.score)}
              />
            ),
        )}
      </View>
      {others.map((player) => (
        <StandingRow key={player.id} player={player} scoreText={getScoreText(player.score)} />
      ))}
    </View>
  );
}

interface PodiumStepProps {
  player: Ranked<ScoredPlayer>;
  isWinner: boolean;
  scoreText: string;
}

function PodiumStep({ player, isWinner, scoreText }: PodiumStepProps) {
  const { t } = useTranslation(['games', 'common']);
  const styles = useStyles();
  const name = player.isViewer ? t('common:you') : player.name;
  const winnerStepHeight = useWindowDimensions().height * WINNER_STEP_SCREEN_FRACTION;
  const color = isWinner ? 'onTint' : 'text';
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('podium.step', { rank: player.rank, name, score: scoreText })}
      style={styles.column}
    >
      <Appear effect="pop" delayMs={1000 - player.rank * 250} style={styles.person}>
        {isWinner && <Icon name="trophy" size={28} color="accent" />}
        <StandingAvatar player={player} size={isWinner ? 68 : 54} />
        <Text weight="semibold" align="center" numberOfLines={player.members ? 2 : 1}>
          {name}
        </Text>
      </Appear>
      <Appear
        delayMs={800 - player.rank * 250}
        style={[
          styles.step,
          isWinner && styles.winnerStep,
          { minHeight: winnerStepHeight * (STEP_HEIGHT_FRACTIONS[player.rank - 1] ?? 0) },
        ]}
      >
        <Text variant="title" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
          {player.rank}
        </Text>
        <Text variant="caption" color={color} align="center">
          {scoreText}
        </Text>
      </Appear>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  podium: { flexGrow: 1, gap: spacing.sm },
  titles: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: 44,
    paddingHorizontal: spacing.xl,
  },
  steps: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  column: { flex: 1, maxWidth: 160, gap: spacing.xs },
  person: { alignItems: 'center', gap: spacing.xs },
  step: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: spacing.xs,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.inset,
  },
  winnerStep: { backgroundColor: colors.accent },
}));
