import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={15} color="textMuted" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t('offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.inset,
  },
  text: { flexShrink: 1 },
}));
