import type { RouteTable } from '../types';

export type FriendsParamList = Record<never, never>;

export const friendsRoutes: RouteTable<FriendsParamList> = {};
