import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, motion, useTheme, type ColorName } from '../theme';
import { buildTransition, MotionView } from './MotionView';

const FILL_TRANSITION = buildTransition('width', motion.normalMs);

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, color = 'accent', style }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <MotionView
        motion={FILL_TRANSITION}
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
