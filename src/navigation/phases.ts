import { routes } from './routes';
import type { RouteOptions } from './types';

export type SessionPhase = 'signedOut' | 'onboarding' | 'signedIn';

export interface RegisteredRoute extends RouteOptions {
  load: () => Promise<unknown>;
}

export const registeredRoutes: Record<string, RegisteredRoute> = routes;

export const HOME_ROUTE_NAMES = {
  signedOut: 'SignIn',
  onboarding: 'Onboarding',
  signedIn: 'Chats',
} as const satisfies Record<SessionPhase, string>;

export function listPhaseRoutes(phase: SessionPhase): [string, RegisteredRoute][] {
  return Object.entries(registeredRoutes).filter(([, { access = 'signedIn' }]) =>
    access === 'public' ? phase !== 'onboarding' : access === phase,
  );
}
