import { DRAWER_ENTRIES, isDrawerRoute, type DrawerRouteName } from './drawerEntries';
import { HOME_ROUTE_NAMES, registeredRoutes } from './phases';

const getPath = (routeName = '') => registeredRoutes[routeName]?.path;

/** Returns the drawer entry that the stack's top screen belongs to. */
export function findActiveEntryName(stackRouteNames: string[]): DrawerRouteName {
  const topPath = getPath(stackRouteNames.at(-1));
  // A link opens its screen directly above the home screen, so the stack lacks the parent.
  const parentEntry = DRAWER_ENTRIES.find(({ name }) => topPath?.startsWith(`${getPath(name)}/`));
  return (
    parentEntry?.name ?? stackRouteNames.filter(isDrawerRoute).at(-1) ?? HOME_ROUTE_NAMES.signedIn
  );
}
