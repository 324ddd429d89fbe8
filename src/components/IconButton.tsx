import { View } from 'react-native';

import { createStyles, useTheme, type ColorName, type IconName } from '../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { background: 'transparent', content: 'text' },
  inset: { background: 'inset', content: 'text' },
  accent: { background: 'accent', content: 'onTint' },
  inverse: { background: 'inverse', content: 'onInverse' },
} as const satisfies Record<string, Record<'background' | 'content', ColorName>>;

export interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** The diameter of the disc. The touch target is at least 44. */
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = 36,
  iconSize = variant === 'plain' ? 24 : Math.round(size * 0.54),
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.target, style]}>
      <View
        style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={iconSize} color={color ?? content} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ layout, radii }) => ({
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
