import type { RouteTable } from '../types';

export type SearchParamList = Record<never, never>;

export const searchRoutes: RouteTable<SearchParamList> = {};
