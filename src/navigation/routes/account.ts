import type { RouteTable } from '../types';

export type AccountParamList = Record<never, never>;

export const accountRoutes: RouteTable<AccountParamList> = {};
