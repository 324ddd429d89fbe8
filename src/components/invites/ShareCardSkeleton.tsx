import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';

export function ShareCardSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={{ padding: spacing.lg }}>
      <Skeleton height={340} radius={radii.xl} />
    </View>
  );
}
