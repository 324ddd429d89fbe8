import type { RouteTable } from '../types';

export type PlansParamList = Record<never, never>;

export const plansRoutes: RouteTable<PlansParamList> = {};
