import { useStageFont, type StageFontOptions } from '../../hooks/games/useStageFont';
import { Text, type TextProps } from '../Text';

/** Large centered text that follows the window's size. `children` defaults to `text`. */
export function StageText({
  size,
  text,
  inset,
  columnCount,
  style,
  children = text,
  ...textProps
}: StageFontOptions & TextProps) {
  const font = useStageFont({ size, text, inset, columnCount });
  return (
    <Text
      weight="semibold"
      align="center"
      allowFontScaling={false}
      {...textProps}
      style={[font, style]}
    >
      {children}
    </Text>
  );
}
