import type { RouteTable } from '../types';

export type GiftsParamList = Record<never, never>;

export const giftsRoutes: RouteTable<GiftsParamList> = {};
