import { PlansDrawerBadge } from '../../components/plans/PlansDrawerBadge';
import type { PlanPrefill } from '../../hooks/plans/useInitialPlanValues';
import type { RouteTable } from '../types';

const HUB_TABS = ['picked', 'shows', 'weekly', 'yours'] as const;

export type PlansParamList = {
  Plans: { tab?: (typeof HUB_TABS)[number] } | undefined;
  MakePlan: (PlanPrefill & { chatId?: string }) | undefined;
  HostEvent: { chatId?: string } | undefined;
  Plan: { planId: string };
  EditPlan: { planId: string };
  PlanInvite: { code: string };
};

export const plansRoutes: RouteTable<PlansParamList> = {
  Plans: {
    path: 'plans',
    parse: { tab: (value: string) => HUB_TABS.find((tab) => tab === value) },
    DrawerBadge: PlansDrawerBadge,
    load: async () => (await import('../../screens/secondaryScreens')).PlansHubScreen,
  },
  MakePlan: {
    path: 'plans/new',
    load: async () => (await import('../../screens/secondaryScreens')).MakePlanScreen,
  },
  HostEvent: {
    path: 'plans/host',
    load: async () => (await import('../../screens/secondaryScreens')).HostEventScreen,
  },
  Plan: {
    path: 'plans/:planId',
    load: async () => (await import('../../screens/secondaryScreens')).PlanScreen,
  },
  EditPlan: {
    path: 'plans/:planId/edit',
    load: async () => (await import('../../screens/secondaryScreens')).EditPlanScreen,
  },
  PlanInvite: {
    path: 'p/:code',
    access: 'public',
    load: async () => (await import('../../screens/secondaryScreens')).PlanInviteScreen,
  },
};
