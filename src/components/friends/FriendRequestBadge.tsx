import { useFriendsQuery } from '../../hooks/friends/useFriends';
import { Badge } from '../Badge';

export function FriendRequestBadge() {
  return <Badge count={useFriendsQuery().data?.incomingRequests.length ?? 0} tone="soft" />;
}
