import { View } from 'react-native';

import { createStyles, useTheme, type ColorName, type IconName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const TONES = {
  neutral: { background: 'inset', content: 'text' },
  accent: { background: 'accent', content: 'onTint' },
  soft: { background: 'accentSoft', content: 'accentText' },
  inverse: { background: 'inverse', content: 'onInverse' },
  success: { background: 'successSoft', content: 'success' },
  danger: { background: 'dangerSoft', content: 'danger' },
} as const satisfies Record<string, Record<'background' | 'content', ColorName>>;

export type Tone = keyof typeof TONES;

interface ChipProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** When defined, the chip is a checkbox, or a radio with `role="radio"`. */
  selected?: boolean;
  tone?: Tone;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  tone,
  style,
  ...touchableProps
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, content } = TONES[tone ?? (selected ? 'inverse' : 'neutral')];
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.face, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={16} color={content} />}
        <Text variant="label" color={content} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={content} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ layout, radii, spacing }) => ({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  face: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
