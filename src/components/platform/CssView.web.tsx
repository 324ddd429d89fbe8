import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

const stylesByKeyframes = new WeakMap<object, ViewStyle>();

/** react-native-web names the property `animationKeyframes`, and reads it only in a style sheet. */
function getKeyframesStyle(keyframes: object): ViewStyle {
  const style =
    stylesByKeyframes.get(keyframes) ??
    StyleSheet.create({ animated: { animationKeyframes: [keyframes] } as ViewStyle }).animated;
  stylesByKeyframes.set(keyframes, style);
  return style;
}

export function CssView({ style, ...viewProps }: ViewProps) {
  const { animationName, ...otherStyle } = StyleSheet.flatten(style) as ViewStyle & {
    animationName?: object;
  };
  return (
    <View {...viewProps} style={[otherStyle, animationName && getKeyframesStyle(animationName)]} />
  );
}
