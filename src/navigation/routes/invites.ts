import type { RouteTable } from '../types';

export type InvitesParamList = Record<never, never>;

export const invitesRoutes: RouteTable<InvitesParamList> = {};
