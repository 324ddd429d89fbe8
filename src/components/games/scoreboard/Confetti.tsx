import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { createStyles, tintNames, tints } from '../../../theme';

const PIECE_COUNT = 30;
const FIELD_HEIGHT = 190;
// Multiples of an irrational number spread evenly and are the same on every render.
const getSpread = (index: number, irrational: number) => ((index + 1) * irrational) % 1;

/** Falls once over the top of its parent and stays there. */
export function Confetti() {
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: 1800, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.field}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const styles = useStyles();
  const horizontalFraction = getSpread(index, 0.618034);
  // Pieces near the middle stop above the headline.
  const isNearEdge = Math.abs(horizontalFraction - 0.5) > 0.45;
  const distance = getSpread(index, Math.SQRT2) * (isNearEdge ? FIELD_HEIGHT : 40) + 10;
  const degrees = 360 + getSpread(index, Math.E) * 540;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 5),
    transform: [
      { translateY: distance * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));
  const backgroundColor = tints[tintNames[index % tintNames.length] ?? 'amber'];
  return (
    <Animated.View
      style={[
        styles.piece,
        { left: `${horizontalFraction * 97}%`, backgroundColor },
        animatedStyle,
      ]}
    />
  );
}

const useStyles = createStyles(() => ({
  field: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', top: -20, width: 8, height: 13, borderRadius: 2 },
}));
