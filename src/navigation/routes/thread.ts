import type { RouteTable } from '../types';

export type ThreadParamList = Record<never, never>;

export const threadRoutes: RouteTable<ThreadParamList> = {};
