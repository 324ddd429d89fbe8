import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonGroup } from '../Skeleton';

export function ShareCardSkeleton() {
  return (
    <SkeletonGroup style={{ padding: spacing.lg }}>
      <Skeleton height={340} radius={radii.xl} />
    </SkeletonGroup>
  );
}
