import { useEffect, type PropsWithChildren } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, tints, useTheme } from '../../theme';

const CYCLE_DURATION_MS = 6000;
const CYCLE_TINTS = [tints.coral, tints.rose, tints.lilac, tints.sky, tints.sage];

interface ComposerFrameProps extends PropsWithChildren {
  asksAssistant: boolean;
}

/** The composer's outline, which cycles through the tints while Ask AI is on. */
export function ComposerFrame({ asksAssistant, children }: ComposerFrameProps) {
  const { accent, border } = useTheme().colors;
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!asksAssistant) return;
    progress.set(0);
    const timing = { duration: CYCLE_DURATION_MS, easing: Easing.linear };
    progress.set(withRepeat(withTiming(1, timing), -1));
    return () => cancelAnimation(progress);
  }, [asksAssistant, progress]);

  const borderStyle = useAnimatedStyle(() => {
    if (!asksAssistant) return { borderColor: border };
    const cycle = [accent, ...CYCLE_TINTS, accent];
    const stops = cycle.map((_, index) => index / (cycle.length - 1));
    return { borderColor: interpolateColor(progress.get(), stops, cycle) };
  });

  return <Animated.View style={[styles.frame, borderStyle]}>{children}</Animated.View>;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.xxl,
    backgroundColor: colors.canvas,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
