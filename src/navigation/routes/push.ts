import type { RouteTable } from '../types';

export type PushParamList = Record<never, never>;

export const pushRoutes: RouteTable<PushParamList> = {};
