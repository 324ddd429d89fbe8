import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useRemainingSeconds } from '../../../hooks/games/useRemainingSeconds';
import { createStyles, useTheme } from '../../../theme';
import { Text } from '../../Text';

const URGENT_SECONDS = 5;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  /** The deadline, in milliseconds on this device's clock. */
  endsAt: number;
  durationMs: number;
  size?: number;
  /** Keeps the last seconds neutral, for a wait in which nothing is at stake. */
  muted?: boolean;
}

export function CountdownRing({ endsAt, durationMs, size = 100, muted }: CountdownRingProps) {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const styles = useStyles();
  const totalSeconds = Math.max(1, Math.round(durationMs / 1000));
  const seconds = Math.min(totalSeconds, useRemainingSeconds(endsAt));
  const fraction = useSharedValue(seconds / totalSeconds);
  const strokeWidth = Math.max(3, size * 0.08);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const isUrgent = !muted && seconds <= URGENT_SECONDS;

  // One animation per second keeps the ring correct when reduced motion skips animations.
  useEffect(() => {
    const nextFraction = Math.max(0, seconds - 1) / totalSeconds;
    fraction.set(withTiming(nextFraction, { duration: 1000, easing: Easing.linear }));
  }, [fraction, seconds, totalSeconds]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const arcColor = isUrgent ? colors.danger : colors.accent;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('secondsLeft', { count: seconds })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            stroke={muted ? colors.textMuted : arcColor}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        weight="bold"
        color={isUrgent ? 'danger' : 'text'}
        style={{ fontSize: Math.max(13, size * 0.34), lineHeight: size * 0.5 }}
      >
        {seconds}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  ring: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
