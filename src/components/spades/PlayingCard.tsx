import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyles, useTheme, type ColorName } from '../../theme';
import { Text } from '../Text';
import { CARD_ASPECT_RATIO, getRankSymbol, getSuit, type Suit } from './cards';

// Drawn as paths, because Android renders the suit characters as emoji.
const SUIT_PATHS: Record<Suit, string> = {
  S: 'M12 1C9.5 5.5 2 9.3 2 14.2a4.7 4.7 0 0 0 8.9 2.1c-.1 2.7-.9 4.9-2.6 6.7h7.4c-1.7-1.8-2.5-4-2.6-6.7a4.7 4.7 0 0 0 8.9-2.1C22 9.3 14.5 5.5 12 1Z',
  H: 'M12 22.5C9.5 17.5 1.5 13.5 1.5 7.6a5.4 5.4 0 0 1 10.5-1.8 5.4 5.4 0 0 1 10.5 1.8c0 5.9-8 9.9-10.5 14.9Z',
  C: 'M12 1a5 5 0 0 0-3.4 8.7 5 5 0 1 0 2.4 6.5c-.1 2.7-.9 5-2.7 6.8h7.4c-1.8-1.8-2.6-4.1-2.7-6.8a5 5 0 1 0 2.4-6.5A5 5 0 0 0 12 1Z',
  D: 'M12 1c2.6 4 5.5 7.7 9 11-3.5 3.3-6.4 7-9 11-2.6-4-5.5-7.7-9-11 3.5-3.3 6.4-7 9-11Z',
};

function SuitIcon({ suit, size, color }: { suit: Suit; size: number; color: ColorName }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={SUIT_PATHS[suit]} fill={colors[color]} />
    </Svg>
  );
}

interface PlayingCardProps {
  card: string;
  width: number;
  /** Omits the large suit symbol, of which an overlapping card would leave a sliver. */
  isOverlapped?: boolean;
  isDimmed?: boolean;
  isHighlighted?: boolean;
}

/** A card's face. Its container supplies the accessible name. */
export function PlayingCard({
  card,
  width,
  isOverlapped,
  isDimmed,
  isHighlighted,
}: PlayingCardProps) {
  const styles = useStyles();
  const suit = getSuit(card);
  const color = suit === 'H' || suit === 'D' ? 'suitRed' : 'onTint';
  const rankSymbol = getRankSymbol(card);
  const fontSize = width * 0.3;
  return (
    <View aria-hidden style={[styles.card, { width, height: width * CARD_ASPECT_RATIO }]}>
      <View style={[styles.corner, { minWidth: fontSize + 2 }]}>
        <Text
          allowFontScaling={false}
          weight="semibold"
          color={color}
          style={[{ fontSize, lineHeight: fontSize * 1.25 }, rankSymbol === '10' && styles.ten]}
        >
          {rankSymbol}
        </Text>
        <SuitIcon suit={suit} size={width * 0.24} color={color} />
      </View>
      {!isOverlapped && (
        <View style={styles.pip}>
          <SuitIcon suit={suit} size={width * 0.44} color={color} />
        </View>
      )}
      {isDimmed && <View style={[styles.overlay, styles.dimmed]} />}
      {isHighlighted && <View style={[styles.overlay, styles.highlighted]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: {
    borderRadius: radii.sm,
    backgroundColor: colors.white,
    boxShadow: `0 0 1.5px ${colors.scrim}, 0 2px 6px ${colors.shadow}`,
  },
  corner: { position: 'absolute', top: 3, left: 1, alignItems: 'center' },
  ten: { letterSpacing: -1.2 },
  pip: { position: 'absolute', right: 5, bottom: 6 },
  overlay: { position: 'absolute', inset: 0, borderRadius: radii.sm },
  dimmed: { backgroundColor: colors.black, opacity: 0.14 },
  highlighted: {
    inset: -3,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.sm + 3,
  },
}));
