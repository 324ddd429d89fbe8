import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useCountUp } from '../../../hooks/games/useCountUp';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Appear } from './Appear';
import { toAvatarPerson, type ScoredPlayer } from './standings';

export interface StripPlayer extends ScoredPlayer {
  hasAnswered?: boolean;
  /** The points just won or lost, shown as a badge. */
  scoreChange?: number;
  isAway?: boolean;
}

export function ScoreStrip({ players }: { players: StripPlayer[] }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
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
        <PlayerScore key={player.id} player={player} />
      ))}
    </ScrollView>
  );
}

function PlayerScore({ player }: { player: StripPlayer }) {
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
      style={styles.player}
    >
      <View>
        <Avatar person={toAvatarPerson(player)} style={player.isAway && styles.away} />
        {player.hasAnswered && (
          <Appear effect="pop" style={styles.check}>
            <Icon name="checkmark" size={13} color="onInverse" />
          </Appear>
        )}
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {name}
      </Text>
      <Text weight="semibold" color={player.isAway ? 'textMuted' : 'text'}>
        {displayedScore}
      </Text>
      {scoreChange !== 0 && (
        <Appear effect="pop" delayMs={300} style={[styles.change, scoreChange < 0 && styles.loss]}>
          <Text allowFontScaling={false} variant="micro" weight="bold" color="onInverse">
            {scoreChange > 0 ? `+${scoreChange}` : `−${-scoreChange}`}
          </Text>
        </Appear>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  player: { width: 70, alignItems: 'center', paddingTop: spacing.sm, paddingHorizontal: 2 },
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
    top: 1,
    end: 1,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  loss: { backgroundColor: colors.danger },
}));
