import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';

interface SuggestionRowProps {
  title: string;
  subtitle: string;
  action: ButtonProps;
}

/** One place or one time in a `SuggestionCard`. */
export function SuggestionRow({ title, subtitle, action }: SuggestionRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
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
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
}));
