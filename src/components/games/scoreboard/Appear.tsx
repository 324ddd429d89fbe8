import { useEffect, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../../theme';

interface AppearProps extends PropsWithChildren {
  delayMs?: number;
  /** `rise` slides up; `pop` grows with a small overshoot. */
  effect?: 'rise' | 'pop';
  style?: StyleProp<ViewStyle>;
}

/** Animates its children in when it mounts. */
export function Appear({ delayMs = 0, effect = 'rise', style, children }: AppearProps) {
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(effect === 'pop' ? Easing.back(2) : Easing.cubic);
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.normalMs, easing })));
  }, [delayMs, effect, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      effect === 'pop'
        ? { scale: 0.4 + 0.6 * progress.get() }
        : { translateY: 16 * (1 - progress.get()) },
    ],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
