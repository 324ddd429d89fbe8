import type { RouteTable } from '../types';

export type RoomsParamList = Record<never, never>;

export const roomsRoutes: RouteTable<RoomsParamList> = {};
