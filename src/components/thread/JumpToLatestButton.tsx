import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress(): void;
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconButton
        icon="arrow-down"
        iconSize={20}
        label={t('list.jumpToLatest')}
        onPress={onPress}
        style={styles.button}
      />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Badge count={unreadCount} tone="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { position: 'absolute', end: spacing.lg, bottom: spacing.xs },
  button: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  badge: { position: 'absolute', top: -12, alignSelf: 'center', pointerEvents: 'none' },
}));
