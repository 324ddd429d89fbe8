import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameSession } from '../../hooks/games/useGameSession';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { CountdownRing } from '../games/scoreboard/CountdownRing';
import { Text } from '../Text';
import { getSeatAt, MAX_TABLE_FONT_SCALE, type SpadesView, type TablePosition } from './table';
import { useSpadesNames } from './useSpadesNames';

const AVATAR_SIZE = 40;

interface TableSeatProps {
  view: SpadesView;
  position: TablePosition;
  /** Puts the texts beside the avatar, to save height. */
  isInline?: boolean;
}

/** A player on the felt. The countdown replaces the avatar of the player whose turn it is. */
export function TableSeat({ view, position, isInline }: TableSeatProps) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { game, countdown, getPlayer } = useGameSession();
  const seatIndex = getSeatAt(view, position);
  const name = useSpadesNames(view).getSeatName(seatIndex);
  const { playerId, bid = null, trickCount: tricks = 0 } = view.seats[seatIndex] ?? {};
  const player = getPlayer(playerId ?? '');
  const isAway = player?.status === 'left';
  const bidText = bid === 0 ? t('nil') : String(bid);
  const align = isInline ? undefined : 'center';

  const getProgressText = () => {
    if (bid === null) return seatIndex === view.dealerSeat ? t('seat.dealer') : '–';
    if (view.stage !== 'bidding') return t('seat.progress', { tricks, bid: bidText });
    return bid === 0 ? bidText : t('seat.bid', { bid });
  };

  return (
    <View style={isInline ? styles.inlineSeat : styles.seat}>
      {countdown && seatIndex === view.turnSeat ? (
        <View style={styles.ring}>
          <CountdownRing key={game.step} {...countdown} size={AVATAR_SIZE - 4} />
        </View>
      ) : (
        <Avatar person={player} size={AVATAR_SIZE} style={isAway && styles.away} />
      )}
      <View
        accessible
        role="group"
        aria-label={t(bid === null ? 'seat.labelWithoutBid' : 'seat.label', {
          name,
          bid: bidText,
          tricks,
        })}
        style={styles.texts}
      >
        <Text
          variant="caption"
          color="white"
          align={align}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        >
          {name}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          color="white"
          align={align}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        >
          {isAway ? `${getProgressText()} · ${t('seat.away')}` : getProgressText()}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  seat: { width: 64, alignItems: 'center', alignSelf: 'center', gap: 2 },
  inlineSeat: {
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
  },
  ring: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.canvas },
  away: { opacity: 0.4 },
  texts: { flexShrink: 1, maxWidth: '100%' },
}));
