import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useCountUp } from '../../../hooks/games/useCountUp';
import { createStyles, layout, spacing } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Appear } from './Appear';
import { formatScoreChange } from './formatScoreChange';
import { toAvatarPerson, type ScoredPlayer } from './standings';

// At the minimum, a phone shows part of the next column, which indicates that the strip scrolls.
const MIN_COLUMN_WIDTH = 63;
const MAX_COLUMN_WIDTH = 110;
const MAX_FONT_SCALE = 1.3;

export interface StripPlayer extends ScoredPlayer {
  hasAnswered?: boolean;
  /** The points just won or lost, shown as a badge. */
  scoreChange?: number;
  isAway?: boolean;
}

export function ScoreStrip({ players }: { players: StripPlayer[] }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const stripWidth = Math.min(useWindowDimensions().width, layout.maxContentWidth) - 2 * spacing.lg;
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    Math.min(MAX_COLUMN_WIDTH, stripWidth / players.length),
  );
  return (
    <ScrollView
      horizontal
      role="list"
      aria-label={t('scores')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {players.map((player) => (
        <PlayerScore key={player.id} player={player} width={columnWidth} />
      ))}
    </ScrollView>
  );
}

function PlayerScore({ player, width }: { player: StripPlayer; width: number }) {
  const { t } = useTranslation(['games', 'common']);
  const styles = useStyles();
  const displayedScore = useCountUp(player.score);
  const name = player.isViewer ? t('common:you') : player.name;
  const { scoreChange = 0 } = player;
  const status = player.isAway ? 'away' : player.hasAnswered ? 'answered' : 'playing';
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(`playerScore.${status}`, { name, score: player.score })}
      style={[styles.player, { width }]}
    >
      <View>
        <Avatar person={toAvatarPerson(player)} style={player.isAway && styles.away} />
        {player.hasAnswered && (
          <Appear effect="pop" style={styles.check}>
            <Icon name="checkmark" size={13} color="onInverse" />
          </Appear>
        )}
      </View>
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
      <Text
        weight="semibold"
        color={player.isAway ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {displayedScore}
      </Text>
      {scoreChange !== 0 && (
        <Appear effect="pop" delayMs={300} style={[styles.change, scoreChange < 0 && styles.loss]}>
          <Text allowFontScaling={false} variant="micro" weight="bold" color="onInverse">
            {formatScoreChange(scoreChange)}
          </Text>
        </Appear>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  player: { alignItems: 'center', paddingTop: spacing.sm, paddingHorizontal: 2 },
  away: { opacity: 0.35 },
  check: {
    position: 'absolute',
    end: -6,
    bottom: -2,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.canvas,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
  change: {
    position: 'absolute',
    top: 0,
    start: '42%',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  loss: { backgroundColor: colors.danger },
}));
