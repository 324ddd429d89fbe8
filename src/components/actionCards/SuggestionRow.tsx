import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';

const MIN_TEXT_WIDTH = 128;

interface SuggestionRowProps {
  title: string;
  subtitle: string;
  action: ButtonProps;
}

/** One place or one time in a `SuggestionCard`. With large text, its button wraps below. */
export function SuggestionRow({ title, subtitle, action }: SuggestionRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Button size="small" {...action} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
