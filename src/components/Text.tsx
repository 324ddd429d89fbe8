import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorName, type FontWeight, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors, fonts, typography } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        // In a centering parent, a browser would widen the text to its longest word.
        align && { textAlign: align, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
