import { FriendRequestBadge } from '../../components/friends/FriendRequestBadge';
import type { RouteTable } from '../types';

export type FriendsParamList = {
  Friends: undefined;
  AddFriend: undefined;
  FriendLink: { code: string };
  BlockedUsers: undefined;
};

export const friendsRoutes: RouteTable<FriendsParamList> = {
  Friends: {
    path: 'friends',
    DrawerBadge: FriendRequestBadge,
    load: async () => (await import('../../screens/secondaryScreens')).FriendsScreen,
  },
  AddFriend: {
    path: 'friends/add',
    load: async () => (await import('../../screens/secondaryScreens')).AddFriendScreen,
  },
  FriendLink: {
    path: 'friend/:code',
    load: async () => (await import('../../screens/secondaryScreens')).FriendLinkScreen,
  },
  BlockedUsers: {
    path: 'blocked',
    load: async () => (await import('../../screens/secondaryScreens')).BlockedUsersScreen,
  },
};
