import { View } from 'react-native';

import { playHaptic } from '../services/haptics';
import { createStyles, motion } from '../theme';
import { buildTransition, MotionView } from './MotionView';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const THUMB_TRANSITION = buildTransition('transform', motion.fastMs);

interface ToggleProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  const toggleValue = () => {
    playHaptic('selection');
    onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <MotionView
          motion={THUMB_TRANSITION}
          style={[styles.thumb, { transform: [{ translateX: value ? THUMB_TRAVEL : 0 }] }]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, radii }) => ({
  target: { minHeight: layout.touchTarget, justifyContent: 'center', borderRadius: radii.pill },
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.white },
}));
