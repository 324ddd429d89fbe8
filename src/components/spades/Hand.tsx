import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, layout, motion } from '../../theme';
import { Touchable } from '../Touchable';
import { CARD_ASPECT_RATIO, formatCardName } from './cards';
import { getCardOffsets } from './handLayout';
import { PlayingCard } from './PlayingCard';

const PLAYABLE_LIFT = 12;
const SELECTED_LIFT = 26;
const ARC_DEPTH = 10;
const MAX_TILT_DEGREES = 7;
const TIMING = { duration: motion.fastMs };

interface HandProps {
  cards: string[];
  /** Empty when it is not the viewer's turn to play. */
  playableCards: string[];
  selectedCard: string | null;
  cardWidth: number;
  onPressCard: (card: string) => void;
}

export function Hand({ cards, playableCards, selectedCard, cardWidth, onPressCard }: HandProps) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  // The margin holds the corners that the tilt pushes outwards.
  const margin = cardWidth * 0.3;
  const width = Math.min(useWindowDimensions().width, layout.maxContentWidth) - 2 * margin;
  const height = cardWidth * CARD_ASPECT_RATIO + SELECTED_LIFT + ARC_DEPTH;
  const isPlayableByIndex = cards.map((card) => playableCards.includes(card));
  const offsets = getCardOffsets(isPlayableByIndex, width, cardWidth);

  return (
    <View role="group" aria-label={t('yourHand')} style={[styles.hand, { width, height }]}>
      {cards.map((card, index) => (
        <HandCard
          key={card}
          card={card}
          width={cardWidth}
          offset={offsets[index] ?? 0}
          maxOffset={width - cardWidth}
          isPlayable={playableCards.includes(card)}
          isDimmed={playableCards.length > 0 && !playableCards.includes(card)}
          isOverlapped={index < cards.length - 1}
          isSelected={card === selectedCard}
          onPress={() => onPressCard(card)}
        />
      ))}
    </View>
  );
}

interface HandCardProps {
  card: string;
  width: number;
  offset: number;
  maxOffset: number;
  isPlayable: boolean;
  isDimmed: boolean;
  isOverlapped: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function HandCard({ card, width, offset, maxOffset, ...props }: HandCardProps) {
  const { isPlayable, isDimmed, isOverlapped, isSelected, onPress } = props;
  const styles = useStyles();
  // From -1 at the left end of the fan to 1 at the right end.
  const position = (2 * offset) / maxOffset - 1;
  const defaultLift = isPlayable ? PLAYABLE_LIFT : 0;
  const lift = isSelected ? SELECTED_LIFT : defaultLift;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(offset, TIMING) },
      { translateY: withTiming(ARC_DEPTH * position ** 2 - lift, TIMING) },
      { rotate: withTiming(`${MAX_TILT_DEGREES * position}deg`, TIMING) },
    ],
  }));

  return (
    <Animated.View style={[styles.card, animatedStyle]}>
      <Touchable
        role="radio"
        aria-label={formatCardName(card)}
        aria-checked={isSelected}
        disabled={!isPlayable}
        onPress={onPress}
        style={styles.opaque}
      >
        <PlayingCard
          card={card}
          width={width}
          isOverlapped={isOverlapped}
          isDimmed={isDimmed}
          isHighlighted={isSelected}
        />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hand: { alignSelf: 'center', marginBottom: spacing.sm },
  card: { position: 'absolute', top: SELECTED_LIFT, left: 0 },
  // A translucent card would show the cards beneath it.
  opaque: { opacity: 1 },
}));
