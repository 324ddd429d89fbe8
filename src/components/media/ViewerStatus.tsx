import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A spinner, or with `message` the reason why the viewer has nothing to show. */
export function ViewerStatus({ message, onRetry }: { message?: string; onRetry?(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (!message) {
    return (
      <View style={styles.status}>
        <ActivityIndicator aria-label={t('loading')} size="large" color={colors.white} />
      </View>
    );
  }
  return (
    <View style={styles.status}>
      <Icon name="image-outline" size={40} color="white" />
      <Text variant="message" color="white" align="center">
        {message}
      </Text>
      {onRetry && <Button icon="refresh" label={t('actions.retry')} onPress={onRetry} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
}));
