import { View } from 'react-native';

import { createStyles, useTheme } from '../../../theme';
import { Text } from '../../Text';
import { Appear } from '../scoreboard/Appear';

interface StampProps {
  label: string;
  color: 'success' | 'danger';
  delayMs?: number;
}

export function Stamp({ label, color, delayMs }: StampProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Appear effect="pop" delayMs={delayMs}>
      <View style={[styles.stamp, { borderColor: colors[color] }]}>
        <Text variant="overline" weight="bold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Appear>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  stamp: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.canvas,
    transform: [{ rotate: '-7deg' }],
  },
  label: { fontSize: 13 },
}));
