import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { accountKeys } from './api/account';
import { queryClient } from './api/queryClient';
import { App } from './App';
import type { Services } from './services/ServicesContext';
import { endSession, startSession } from './stores/sessionStore';
import { apiMock } from './testing/apiMock';
import { createRealtimeSetup } from './testing/messaging';
import { buildToken, buildUser } from './testing/users';

// A screen's modules are transpiled when it first opens.
const findText = (text: string) => screen.findByText(text, {}, { timeout: 40_000 });

const signInAsSam = () => startSession(buildToken('user-sam'));

function launchApp(url: string | null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const { server } = createRealtimeSetup();
  const services: Services = { billing: null, createSocketTransport: () => server.transport };
  render(<App apiUrl="https://emcee.test" services={services} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  apiMock.onGet('/api/v1/me').reply(200, buildUser());
  apiMock.onPatch('/api/v1/me').reply(200, buildUser());
  apiMock.onPut('/api/v1/me/push-token').reply(204);
});

afterEach(() => {
  cleanup();
  endSession();
  queryClient.clear();
  jest.useRealTimers();
});

it('opens the link that launched it once the user signs in', async () => {
  launchApp('emcee://account/interests');
  await findText('Email me a code');

  await act(signInAsSam);

  expect(await findText('Live music')).toBeOnTheScreen();
});

it('opens a link that arrives while it runs', async () => {
  const listenerSpy = jest.spyOn(Linking, 'addEventListener');
  await signInAsSam();
  launchApp('emcee://account/interests');
  await findText('Live music');

  const url = 'https://emcee.example/account/delete';
  await act(async () => listenerSpy.mock.calls.forEach(([, listener]) => listener({ url })));

  expect(await findText('Here’s what happens')).toBeOnTheScreen();
});

it('drops the account’s cached data when its session ends', async () => {
  await signInAsSam();
  launchApp('emcee://account/interests');
  await findText('Live music');

  act(endSession);

  await findText('Email me a code');
  const queries = queryClient.getQueryCache().getAll();
  expect(queries.map(({ queryKey }) => queryKey)).toEqual([accountKeys.legalLinks]);
});
