import { View } from 'react-native';

import { createStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text, type TextProps } from '../Text';

/** A line of supporting text after a small icon. */
export function IconNote({ icon, ...textProps }: TextProps & { icon: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted" {...textProps} style={styles.text} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, minWidth: 0 },
}));
