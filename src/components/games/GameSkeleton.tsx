import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii } from '../../theme';
import { Skeleton } from '../Skeleton';

const OPTION_COUNT = 3;

/** The placeholder of a round: a prompt above its options. */
export function GameSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.round}>
      <Skeleton height={160} radius={radii.xxl} style={styles.prompt} />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Skeleton key={index} height={58} radius={radii.lg} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  round: { flexGrow: 1, gap: spacing.md },
  prompt: { flexGrow: 1 },
}));
