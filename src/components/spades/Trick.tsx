import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, motion } from '../../theme';
import { CARD_ASPECT_RATIO, formatCardName } from './cards';
import { PlayingCard } from './PlayingCard';
import { getSeatPosition, type SpadesView, type TablePosition } from './table';
import { useSpadesNames } from './useSpadesNames';

const COLLECT_DELAY_MS = 1300;
const GAP = 4;
const SIDE_TILT_DEGREES = 7;
const DIRECTIONS: Record<TablePosition, { x: number; y: number }> = {
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  top: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
};

/** The cards in the middle. Each slides in from its player, and all slide out to the winner. */
export function Trick({ view, cardWidth }: { view: SpadesView; cardWidth: number }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { getSeatName } = useSpadesNames(view);
  const { plays, winnerSeat } = view.trick;
  const cardHeight = cardWidth * CARD_ASPECT_RATIO;
  const awaitsCard = view.stage === 'playing' && view.turnSeat !== null;
  const slot = awaitsCard && getSlot(getSeatPosition(view, view.turnSeat ?? 0), cardWidth);

  return (
    <View
      role="group"
      aria-label={t('trick')}
      style={[styles.trick, { height: 2 * cardHeight + GAP }]}
    >
      {slot && (
        <View
          style={[
            styles.emptySlot,
            { width: cardWidth, height: cardHeight },
            { transform: [{ translateX: slot.x }, { translateY: slot.y }, { rotate: slot.tilt }] },
          ]}
        />
      )}
      {plays.map(({ seat, card }) => (
        <TrickCard
          key={card}
          card={card}
          label={t('playedCard', { name: getSeatName(seat), card: formatCardName(card) })}
          width={cardWidth}
          position={getSeatPosition(view, seat)}
          winnerPosition={winnerSeat === null ? null : getSeatPosition(view, winnerSeat)}
        />
      ))}
    </View>
  );
}

function getSlot(position: TablePosition, cardWidth: number) {
  const { x, y } = DIRECTIONS[position];
  return {
    x: x * (cardWidth + 2 * GAP),
    y: (y * (cardWidth * CARD_ASPECT_RATIO + GAP)) / 2,
    tilt: `${x * SIDE_TILT_DEGREES}deg`,
  };
}

interface TrickCardProps {
  card: string;
  label: string;
  width: number;
  position: TablePosition;
  winnerPosition: TablePosition | null;
}

function TrickCard({ card, label, width, position, winnerPosition }: TrickCardProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // 0 is at the player, 1 is on the table and 2 is at the winner.
  const progress = useSharedValue(0);
  const isCollected = winnerPosition !== null && !isMotionReduced;

  useEffect(() => {
    const timing = { duration: motion.normalMs };
    progress.set(
      isCollected
        ? withSequence(withTiming(1, timing), withDelay(COLLECT_DELAY_MS, withTiming(2, timing)))
        : withTiming(1, timing),
    );
  }, [isCollected, progress]);

  const slot = getSlot(position, width);
  const source = DIRECTIONS[position];
  const target = DIRECTIONS[winnerPosition ?? position];
  const distance = width * 2.4;
  const animatedStyle = useAnimatedStyle(() => {
    const getValue = (values: number[]) => interpolate(progress.get(), [0, 1, 2], values);
    return {
      opacity: interpolate(progress.get(), [0, 0.5, 1.7, 2], [0, 1, 1, 0]),
      transform: [
        { translateX: getValue([source.x * distance, slot.x, target.x * distance]) },
        { translateY: getValue([source.y * distance, slot.y, target.y * distance]) },
        { rotate: slot.tilt },
        { scale: getValue([0.8, 1, 0.4]) },
      ],
    };
  });

  return (
    <Animated.View accessible role="img" aria-label={label} style={[styles.card, animatedStyle]}>
      <PlayingCard card={card} width={width} isHighlighted={position === winnerPosition} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  trick: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute' },
  emptySlot: {
    position: 'absolute',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.white,
    borderRadius: radii.sm,
    opacity: 0.5,
  },
}));
