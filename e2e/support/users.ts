import axios, { create, isAxiosError } from 'axios';
import { randomInt, randomUUID } from 'node:crypto';

import { createApi } from '../../src/api/createApi';
import { getServerAddresses } from './server';

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  token: string;
  /** The app's typed HTTP client, signed in as this user. */
  api: ReturnType<typeof createApi>;
}

/** Column values of the `users` table, such as `{ tier: 'pro', is_onboarded: false }`. */
type UserColumns = Record<string, unknown>;

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns the header that gives a client a rate limit of its own. */
export function generateClientAddressHeader(): Record<string, string> {
  return { 'X-Forwarded-For': `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}` };
}

function createUserApi(token: string): TestUser['api'] {
  const httpClient = create({
    baseURL: getServerAddresses().appUrl,
    headers: { Authorization: `Bearer ${token}`, ...generateClientAddressHeader() },
    paramsSerializer: { indexes: null },
  });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error)) error.message += `: ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return createApi(httpClient);
}

async function signIn(email: string, fields: UserColumns): Promise<TestUser> {
  const { data } = await axios.post<Pick<TestUser, 'id' | 'displayName' | 'token'>>(
    `${getServerAddresses().appUrl}/test/sessions`,
    { email, fields },
  );
  return { ...data, email, api: createUserApi(data.token) };
}

/** Creates an account that has finished onboarding, and a session for it. */
export function createUser(displayName = 'Sam', columns: UserColumns = {}): Promise<TestUser> {
  return signIn(generateEmail(), {
    display_name: displayName,
    is_onboarded: true,
    time_zone: 'Europe/Paris',
    ...columns,
  });
}

/** Creates a session for an account of the demo data, which only `npm run screenshots` seeds. */
export function signInDemoUser(name = 'Sam'): Promise<TestUser> {
  return signIn(`${name.toLowerCase()}@example.com`, {});
}
