import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme, type ColorName, type IconName } from '../theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'text', style }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
