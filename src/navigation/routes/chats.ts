import type { RouteTable } from '../types';

export type ChatsParamList = Record<never, never>;

export const chatsRoutes: RouteTable<ChatsParamList> = {};
