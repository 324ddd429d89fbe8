import { translateError } from '../i18n/translateError';
import { startSession, useSessionStore } from '../stores/sessionStore';
import { apiMock } from '../testing/apiMock';
import { buildToken } from '../testing/users';
import { api } from './client';

const TOKEN = buildToken('user-sam');
const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'The token is revoked' };

const requestProfile = () => api.get('/api/v1/me').catch((error: unknown) => error);

beforeEach(() => startSession(TOKEN));

it('sends the token as a bearer header', async () => {
  await requestProfile();

  expect(apiMock.history.get[0]?.headers?.Authorization).toBe(`Bearer ${TOKEN}`);
});

it('encodes a path parameter as one segment', async () => {
  apiMock.onGet().reply(200, {});

  await api.get('/api/v1/chats/{chat_id}', { path: { chat_id: '../me?x' } });

  expect(apiMock.history.get[0]?.url).toBe('/api/v1/chats/..%2Fme%3Fx');
});

it('rejects with the code, status and details of the response', async () => {
  apiMock.onGet().reply(429, { code: 'rate_limited', message: 'Slow down', details: { limit: 5 } });

  expect(await requestProfile()).toMatchObject({
    code: 'rate_limited',
    status: 429,
    details: { limit: 5 },
  });
});

it('reports a timeout in the user’s words', async () => {
  apiMock.onGet().timeout();

  expect(translateError(await requestProfile())).toBe('That took too long. Try again.');
});

it('never shows the server’s message for a code without a translation', async () => {
  apiMock.onGet().reply(409, { code: 'future_code', message: 'row_count is 0' });

  expect(translateError(await requestProfile())).toBe('Something went wrong. Try again.');
});

it('treats a proxy’s error page as a transient failure', async () => {
  apiMock.onGet().reply(502, '<html>Bad Gateway</html>');

  expect(await requestProfile()).toMatchObject({ code: 'unknown', isTransient: true });
});

it('ends the session on a 401', async () => {
  apiMock.onGet().reply(401, UNAUTHORIZED_BODY);

  await requestProfile();

  expect(useSessionStore.getState().session).toBeNull();
});

it('keeps the session when the network fails', async () => {
  apiMock.onGet().networkError();

  await requestProfile();

  expect(useSessionStore.getState().session?.userId).toBe('user-sam');
});

it('keeps a new session when a 401 arrives for the previous token', async () => {
  apiMock.onGet().reply(async () => {
    await startSession(buildToken('user-noor'));
    return [401, UNAUTHORIZED_BODY];
  });

  await requestProfile();

  expect(useSessionStore.getState().session?.userId).toBe('user-noor');
});
