import type { IconName } from '../theme';

export const DRAWER_ENTRIES = [
  { name: 'Chats', icon: 'chatbubble-outline' },
  { name: 'Plans', icon: 'calendar-outline' },
  { name: 'GameNight', icon: 'mic-outline' },
  { name: 'Friends', icon: 'people-outline' },
  { name: 'Account', icon: 'person-outline' },
] as const satisfies { name: string; icon: IconName }[];

export type DrawerRouteName = (typeof DRAWER_ENTRIES)[number]['name'];

export function isDrawerRoute(routeName: string): routeName is DrawerRouteName {
  return DRAWER_ENTRIES.some(({ name }) => name === routeName);
}
