import { createStyles, radii } from '../../theme';
import { Skeleton, SkeletonGroup } from '../Skeleton';

const OPTION_COUNT = 3;

/** The placeholder of a round: a prompt above its options. */
export function GameSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.round}>
      <Skeleton height={160} radius={radii.xxl} style={styles.prompt} />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Skeleton key={index} height={58} radius={radii.lg} />
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  round: { flexGrow: 1, gap: spacing.md },
  prompt: { flexGrow: 1 },
}));
