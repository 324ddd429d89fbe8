import { View } from 'react-native';

import { createStyles, radii } from '../../theme';
import { Card } from '../Card';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { useCardStyles } from './useCardStyles';

/** The placeholder of a list of cards in the Plans hub. */
export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  return (
    <SkeletonGroup style={cardStyles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={52} height={52} radius={radii.lg} />
            <View style={styles.lines}>
              <Skeleton width="56%" />
              <Skeleton width="38%" height={12} />
            </View>
          </View>
          <Skeleton width="88%" height={12} />
          <Skeleton width={104} height={36} radius={radii.pill} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
}));
