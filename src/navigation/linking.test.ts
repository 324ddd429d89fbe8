import { findFocusedRoute } from '@react-navigation/native';

import { buildInitialState, getLinkPath } from './linking';
import { clearPendingLink, getPendingLinkPath, savePendingLink } from './pendingLink';
import { registeredRoutes } from './phases';

afterEach(() => {
  clearPendingLink();
  jest.useRealTimers();
});

it.each([
  'emcee://join/AB12CD34',
  'https://emcee.example/join/AB12CD34',
  'http://localhost:8081/join/AB12CD34#top',
])('extracts the path of %s', (url) => {
  expect(getLinkPath(url)).toBe('join/AB12CD34');
});

it('gives every route its own path', () => {
  const patterns = Object.values(registeredRoutes).map(({ path }) => path.replace(/:\w+/g, ':'));

  expect(patterns).toEqual([...new Set(patterns)]);
});

it.each([
  ['signedOut', 'SignIn'],
  ['onboarding', 'Onboarding'],
  ['signedIn', 'EditProfile'],
] as const)('in the phase %s, a link to a signed-in screen opens %s', (phase, expectedName) => {
  const state = buildInitialState('account/profile', phase);

  expect(findFocusedRoute(state)?.name).toBe(expectedName);
});

it('puts Chats under a linked screen, so that Back has a destination', () => {
  const stackState = buildInitialState('account/profile', 'signedIn').routes[0]?.state;

  expect(stackState?.routes.map(({ name }) => name)).toEqual(['Chats', 'EditProfile']);
});

it('keeps a pending link when the sign-in page reloads', () => {
  savePendingLink('https://emcee.example/account');

  savePendingLink('https://emcee.example/sign-in');

  expect(getPendingLinkPath()).toBe('account');
});

it('discards a pending link after an hour', () => {
  jest.useFakeTimers();
  savePendingLink('emcee://account');

  jest.advanceTimersByTime(61 * 60 * 1000);

  expect(getPendingLinkPath()).toBeNull();
});
