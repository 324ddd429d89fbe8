import type { RouteTable } from '../types';

export type SpadesParamList = Record<never, never>;

export const spadesRoutes: RouteTable<SpadesParamList> = {};
