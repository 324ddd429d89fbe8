import type { RouteTable } from '../types';

export type PushParamList = { NotificationSettings: undefined };

export const pushRoutes: RouteTable<PushParamList> = {
  NotificationSettings: {
    path: 'account/notifications',
    load: async () => (await import('../../screens/secondaryScreens')).NotificationSettingsScreen,
  },
};
