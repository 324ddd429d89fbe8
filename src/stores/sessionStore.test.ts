import { readToken, writeToken } from '../services/tokenStorage';
import { buildToken } from '../testing/users';
import {
  endSession,
  isRenewalDue,
  onSignOut,
  restoreSession,
  startSession,
  useSessionStore,
} from './sessionStore';

const ISSUED_AT = new Date('2020-01-01');

it('restores an expired token, so that the app opens offline', async () => {
  await writeToken(buildToken('user-sam', ISSUED_AT));

  await restoreSession();

  expect(useSessionStore.getState().session?.userId).toBe('user-sam');
});

it('deletes the stored token when the session ends', async () => {
  await startSession(buildToken('user-sam'));

  endSession();

  expect(await readToken()).toBeNull();
});

it.each([
  ['2020-01-15', false],
  ['2020-01-17', true],
])('on %s, renewal of a 30-day token issued on 1 January is due: %s', (date, expected) => {
  expect(isRenewalDue(buildToken('user-sam', ISSUED_AT), Date.parse(date))).toBe(expected);
});

it('notifies a sign-out listener when the session ends', async () => {
  const listener = jest.fn();
  await startSession(buildToken('user-sam'));
  const unsubscribe = onSignOut(listener);

  endSession();
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});
