import type { RouteTable } from '../types';

export type GameNightParamList = Record<never, never>;

export const gameNightRoutes: RouteTable<GameNightParamList> = {};
