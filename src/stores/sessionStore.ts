import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import { deleteToken, readToken, writeToken } from '../services/tokenStorage';
import { createLogger } from '../utils/logger';

const logger = createLogger('session');

export interface Session {
  token: string;
  userId: string;
}

interface TokenClaims {
  sub: string;
  iat: number;
  exp: number;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

function setSessionToken(token: string): void {
  useSessionStore.setState({ session: { token, userId: jwtDecode<TokenClaims>(token).sub } });
}

/** Loads the stored token, even an expired one: only a 401 from the server ends a session. */
export async function restoreSession(): Promise<void> {
  try {
    const token = await readToken();
    if (token !== null) setSessionToken(token);
  } catch (error) {
    logger.warn('The stored token is unreadable', error);
  }
}

export async function startSession(token: string): Promise<void> {
  await writeToken(token);
  setSessionToken(token);
}

/** Ends the session on this device only, which returns the app to Sign-in. */
export function endSession(): void {
  useSessionStore.setState({ session: null });
  deleteToken().catch((error: unknown) => logger.error('deleteToken failed', error));
}

/** Whether more than half of the lifetime of `token` has elapsed. */
export function isRenewalDue(token: string, nowMs = Date.now()): boolean {
  const { iat, exp } = jwtDecode<TokenClaims>(token);
  return nowMs / 1000 > (iat + exp) / 2;
}

/** Calls `listener` whenever a session ends: by sign-out, by a 401 or by deletion. */
export function onSignOut(listener: () => unknown): () => void {
  return useSessionStore.subscribe(({ session }, previousState) => {
    if (session === null && previousState.session !== null) listener();
  });
}
