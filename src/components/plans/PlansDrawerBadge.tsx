import { usePendingCounts } from '../../hooks/plans/usePendingCounts';
import { Badge } from '../Badge';

export function PlansDrawerBadge() {
  const { invitationCount, ideaCount } = usePendingCounts();
  return <Badge count={invitationCount + ideaCount} tone="soft" />;
}
