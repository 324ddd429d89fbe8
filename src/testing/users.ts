import type { CurrentUser } from '../api/account';

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'user-sam',
    email: 'sam@example.com',
    displayName: 'Sam',
    avatarUrl: null,
    interests: [],
    freeTimes: [],
    homeCity: null,
    lat: null,
    lng: null,
    timeZone: 'UTC',
    tier: 'free',
    isOnboarded: true,
    ...overrides,
  };
}

/** Builds an unsigned JWT for `userId` that was issued at `issuedAt` and lasts 30 days. */
export function buildToken(userId: string, issuedAt = new Date()): string {
  const iat = Math.floor(issuedAt.getTime() / 1000);
  const claims = JSON.stringify({ sub: userId, iat, exp: iat + 30 * 86_400 });
  return `header.${Buffer.from(claims).toString('base64url')}.signature`;
}
