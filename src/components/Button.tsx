import { ActivityIndicator, View } from 'react-native';

import { createStyles, useTheme, type ColorName, type IconName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', border: 'accent', content: 'onTint' },
  secondary: { background: 'transparent', border: 'border', content: 'text' },
  inverse: { background: 'inverse', border: 'inverse', content: 'onInverse' },
  ghost: { background: 'transparent', border: 'transparent', content: 'accentText' },
  danger: { background: 'danger', border: 'danger', content: 'onInverse' },
} as const satisfies Record<string, Record<'background' | 'border' | 'content', ColorName>>;

const DISABLED_COLORS = { background: 'inset', border: 'inset', content: 'textMuted' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** `small` is a 36-high pill inside a 44-high touch target. */
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  // A dimmed fill is muddy in the dark scheme, so a disabled filled button turns neutral instead.
  const isNeutral = disabled && VARIANTS[variant].background !== 'transparent';
  const { background, border, content } = isNeutral ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchableProps}
      style={[styles.target, (loading || isNeutral) && styles.undimmed, style]}
    >
      <View
        style={[
          styles.face,
          styles[size],
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        {loading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
        {icon && !loading && <Icon name={icon} size={size === 'small' ? 16 : 20} color={content} />}
        <Text
          variant="label"
          weight="semibold"
          color={content}
          align="center"
          style={[styles.label, size === 'regular' && styles.regularLabel]}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ layout, radii, spacing }) => ({
  target: { minHeight: layout.touchTarget, justifyContent: 'center', borderRadius: radii.md },
  undimmed: { opacity: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
  },
  regular: {
    minHeight: layout.controlHeight,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 15 },
}));
