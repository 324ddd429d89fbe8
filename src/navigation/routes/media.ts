import type { RouteTable } from '../types';

export type MediaParamList = Record<never, never>;

export const mediaRoutes: RouteTable<MediaParamList> = {};
