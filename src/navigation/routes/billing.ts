import type { RouteTable } from '../types';

export type BillingParamList = { Upgrade: undefined };

export const billingRoutes: RouteTable<BillingParamList> = {
  Upgrade: {
    path: 'account/plan',
    load: async () => (await import('../../screens/secondaryScreens')).UpgradeScreen,
  },
};
