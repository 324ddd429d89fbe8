import type { RouteTable } from '../types';

export type ActionsParamList = Record<never, never>;

export const actionsRoutes: RouteTable<ActionsParamList> = {};
