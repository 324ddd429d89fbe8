import { createStyles, radii } from '../../theme';
import { Skeleton, SkeletonGroup } from '../Skeleton';

const BUBBLES = [
  { width: '52%', height: 40, isOwn: false },
  { width: '68%', height: 62, isOwn: false },
  { width: '44%', height: 40, isOwn: true },
  { width: '36%', height: 40, isOwn: false },
  { width: '64%', height: 62, isOwn: true },
] as const;

export function ThreadSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.container}>
      {BUBBLES.map(({ isOwn, ...size }) => (
        <Skeleton key={size.width} {...size} radius={radii.xl} style={isOwn && styles.own} />
      ))}
      <Skeleton height={92} radius={radii.xxl} style={styles.composer} />
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.md },
  own: { alignSelf: 'flex-end' },
  composer: { marginTop: spacing.md },
}));
