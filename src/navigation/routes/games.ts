import type { RouteTable } from '../types';

export type GamesParamList = Record<never, never>;

export const gamesRoutes: RouteTable<GamesParamList> = {};
