import type { RouteTable } from '../types';

export type BillingParamList = Record<never, never>;

export const billingRoutes: RouteTable<BillingParamList> = {};
