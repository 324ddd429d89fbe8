import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import { HOME_ROUTE_NAMES, listPhaseRoutes, type SessionPhase } from './phases';

/** The drawer's only screen, which holds the stack. */
export const STACK_ROUTE_NAME = 'Main';

export function buildLinking(phase: SessionPhase): LinkingOptions<ParamListBase> {
  const screens = Object.fromEntries(
    listPhaseRoutes(phase).map(([name, { path, parse }]) => [name, { path, parse }]),
  );
  const config = {
    screens: { [STACK_ROUTE_NAME]: { initialRouteName: HOME_ROUTE_NAMES[phase], screens } },
  };
  // The system opens the app only for the scheme and the host in app.config.ts.
  return {
    prefixes: ['emcee://', 'https://*'],
    config: config as LinkingOptions<ParamListBase>['config'],
  };
}

/** Returns `join/ABC` for both `emcee://join/ABC` and `https://host/join/ABC`. */
export function getLinkPath(url: string): string {
  return url.replace(/^(https?:\/\/[^/?#]+|[\w+.-]+:\/\/)\/*/, '').replace(/#.*$/, '');
}

/** Returns the navigation state for `path`, or undefined if `phase` has no such screen. */
export function resolveLinkPath(path: string, phase: SessionPhase): InitialState | undefined {
  // The route keeps this path for the address bar, where it must be absolute.
  return getStateFromPath(`/${path.replace(/^\/+/, '')}`, buildLinking(phase).config);
}

export function buildInitialState(path: string | null, phase: SessionPhase): InitialState {
  const homeState = {
    routes: [{ name: STACK_ROUTE_NAME, state: { routes: [{ name: HOME_ROUTE_NAMES[phase] }] } }],
  };
  return (path === null ? undefined : resolveLinkPath(path, phase)) ?? homeState;
}
