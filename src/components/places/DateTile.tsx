import { View } from 'react-native';

import { createStyles, tints, type Tint } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Text } from '../Text';

interface DateTileProps {
  instant: string;
  timeZone: string;
  tint: Tint;
}

export function DateTile({ instant, timeZone, tint }: DateTileProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tints[tint] }]}>
      <Text variant="overline" color="onTint">
        {formatDate(instant, { month: 'short', timeZone })}
      </Text>
      <Text variant="title" color="onTint" style={styles.day}>
        {formatDate(instant, { day: 'numeric', timeZone })}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tile: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.lg,
  },
  day: { fontSize: 20, lineHeight: 24 },
}));
