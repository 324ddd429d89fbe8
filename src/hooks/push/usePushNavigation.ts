import { getActionFromState, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';

import { buildLinking } from '../../navigation/linking';
import { navigationRef } from '../../navigation/navigationRef';
import { pushNotifications } from '../../services/pushNotifications';
import { closeOverlays } from '../../stores/overlayStore';

export function openPushRoute(route: string): void {
  if (!navigationRef.isReady()) {
    const unsubscribe = navigationRef.addListener('ready', () => {
      unsubscribe();
      openPushRoute(route);
    });
    return;
  }
  const { config } = buildLinking('signedIn');
  const state = getStateFromPath(route, config);
  const action = state && getActionFromState(state, config);
  if (!action) return;
  closeOverlays();
  navigationRef.dispatch(action);
}

function isRouteOpen(route: string): boolean {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  if (!state) return false;
  return getPathFromState(state, buildLinking('signedIn').config).split('?')[0] === route;
}

/** Opens the screen of a tapped push, and hides a push about the screen that is open. */
export function usePushNavigation(): void {
  useEffect(() => {
    pushNotifications.setForegroundFilter(isRouteOpen);
    return pushNotifications.onOpen(openPushRoute);
  }, []);
}
