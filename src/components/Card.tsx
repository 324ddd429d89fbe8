import { View } from 'react-native';

import { createStyles, tints, type Tint } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends Omit<TouchableProps, 'feedback'> {
  /** Text on a tinted card must use the colour `onTint`. */
  tint?: Tint;
  tone?: 'panel' | 'soft';
}

export function Card({ tint, tone = 'panel', style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[tone],
    tint && [styles.tinted, { backgroundColor: tints[tint], borderColor: tints[tint] }],
    style,
  ];
  if (props.onPress) return <Touchable {...props} style={cardStyle} />;
  return (
    <View
      role={props.role}
      aria-label={props['aria-label']}
      testID={props.testID}
      style={cardStyle}
    >
      {props.children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { padding: 14, borderWidth: 1, borderRadius: radii.md },
  panel: { backgroundColor: colors.panel, borderColor: colors.border },
  soft: { backgroundColor: colors.accentSoft, borderColor: colors.accentSoft },
  tinted: { borderRadius: radii.lg },
}));
