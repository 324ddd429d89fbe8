import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii } from '../../theme';
import { Skeleton } from '../Skeleton';

const CARD_COUNT = 3;

export function GiftSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.section}>
      <Skeleton width="45%" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Skeleton key={index} height={78} radius={radii.md} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md, paddingTop: spacing.xs },
}));
