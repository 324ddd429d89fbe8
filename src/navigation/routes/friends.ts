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
    load: async () => (await import('../../screens/friends/FriendsScreen')).FriendsScreen,
  },
  AddFriend: {
    path: 'friends/add',
    load: async () => (await import('../../screens/friends/AddFriendScreen')).AddFriendScreen,
  },
  FriendLink: {
    path: 'friend/:code',
    load: async () => (await import('../../screens/friends/FriendLinkScreen')).FriendLinkScreen,
  },
  BlockedUsers: {
    path: 'blocked',
    load: async () => (await import('../../screens/friends/BlockedUsersScreen')).BlockedUsersScreen,
  },
};
