import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `opacity` dims the content while pressed; `highlight` fills the background, for rows. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  feedback = 'opacity',
  disabled,
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.inset },
  disabled: { opacity: 0.4 },
}));
