import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '../services/haptics';
import { createStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Increase {label}" and "Decrease {label}". */
  label: string;
  value: number;
  /** The text shown for `value`, such as "5 rounds". */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  style,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeValue = (delta: number) => {
    playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + delta)));
  };
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove"
        iconSize={18}
        label={t('stepper.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text aria-live="polite" align="center" style={styles.value}>
        {valueText ?? value}
      </Text>
      <IconButton
        icon="add"
        iconSize={18}
        label={t('stepper.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii }) => ({
  stepper: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  value: { flexShrink: 1, minWidth: 28, fontVariant: ['tabular-nums'] },
}));
