import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/sessionStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { renderScreen } from '../../testing/render';
import { buildToken } from '../../testing/users';
import { SignInCodeScreen } from './SignInCodeScreen';

const SESSIONS_URL = '/api/v1/auth/sessions';

const renderCodeScreen = () =>
  renderScreen(SignInCodeScreen, { email: 'sam@example.com' }, { user: null });
const getCodeField = () => screen.getByLabelText('Sign-in code');

afterEach(() => jest.useRealTimers());

it('signs in as soon as a code with a space is pasted', async () => {
  apiMock.onPost(SESSIONS_URL).reply(201, { token: buildToken('user-sam') });
  renderCodeScreen();

  fireEvent.changeText(getCodeField(), '123 456');

  await waitFor(() => expect(useSessionStore.getState().session?.userId).toBe('user-sam'));
  expect(getRequestBodies('post', SESSIONS_URL)).toMatchObject([{ code: '123456' }]);
});

it('accepts digits from an Arabic number pad', () => {
  renderCodeScreen();

  fireEvent.changeText(getCodeField(), '١٢٣');

  expect(getCodeField()).toHaveDisplayValue('123');
});

it('clears a wrong code and says so', async () => {
  apiMock.onPost(SESSIONS_URL).reply(422, { code: 'code_incorrect', message: 'No match' });
  renderCodeScreen();

  fireEvent.changeText(getCodeField(), '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t right/);
  expect(getCodeField()).toHaveDisplayValue('');
});

it('keeps the code when the network fails', async () => {
  apiMock.onPost(SESSIONS_URL).networkError();
  renderCodeScreen();

  fireEvent.changeText(getCodeField(), '123456');

  await screen.findByRole('alert');
  expect(getCodeField()).toHaveDisplayValue('123456');
});

it('offers a new code only after 30 seconds', () => {
  jest.useFakeTimers();
  renderCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  act(() => jest.advanceTimersByTime(30_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
