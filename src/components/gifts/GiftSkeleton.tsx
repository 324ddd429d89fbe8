import { createStyles, radii } from '../../theme';
import { Skeleton, SkeletonGroup } from '../Skeleton';

const CARD_COUNT = 3;

export function GiftSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.section}>
      <Skeleton width="45%" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Skeleton key={index} height={78} radius={radii.md} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md, paddingTop: spacing.xs },
}));
