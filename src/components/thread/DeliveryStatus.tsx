import { View } from 'react-native';

import { createStyles, type ColorName, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface DeliveryStatusProps {
  text: string;
  icon?: IconName;
  /** The accessible name of `icon`, if `text` does not say the same. */
  iconLabel?: string;
  color?: ColorName;
}

/** The small line under a bubble. */
export function DeliveryStatus({
  text,
  icon,
  iconLabel,
  color = 'textMuted',
}: DeliveryStatusProps) {
  const styles = useStyles();
  return (
    <View style={styles.status}>
      <Text variant="micro" color={color} style={styles.text}>
        {text}
      </Text>
      {icon && (
        <View accessible={!!iconLabel} role={iconLabel ? 'img' : undefined} aria-label={iconLabel}>
          <Icon name={icon} size={14} color={color} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
  text: { flexShrink: 1 },
}));
