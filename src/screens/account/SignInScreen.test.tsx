import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { get } from 'react-native-passkeys';

import { apiMock } from '../../testing/apiMock';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { SignInScreen } from './SignInScreen';

beforeEach(() => {
  renderScreen(SignInScreen, undefined, { user: null });
});

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

function failPasskeyPrompt(message: string) {
  apiMock.onPost('/api/v1/auth/passkey-challenges').reply(201, { challengeId: 'id', options: {} });
  jest.mocked(get).mockRejectedValueOnce(new Error(message));
  fireEvent.press(screen.getByRole('button', { name: 'Use a passkey' }));
}

it('opens the code screen with the trimmed address', async () => {
  apiMock.onPost('/api/v1/auth/codes').reply(204);

  submitEmail(' Sam@Example.com ');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'SignInCode', params: { email: 'Sam@Example.com' } }),
  );
});

it('explains a malformed address', () => {
  submitEmail('sam@');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it('keeps the address and shows the reason when the request fails', async () => {
  apiMock.onPost().reply(503, { code: 'mail_unavailable', message: 'SMTP failed' });

  submitEmail('sam@example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t send the email/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

it('shows no error when the passkey prompt is dismissed', async () => {
  failPasskeyPrompt('UserCancelled');

  await waitFor(() => expect(get).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Use a passkey' })).toBeEnabled());

  expect(screen.queryByText(/passkey didn’t work/)).toBeNull();
});

it('suggests an email code when the passkey prompt fails', async () => {
  failPasskeyPrompt('NoCredentials');

  expect(await screen.findByText(/use an email code/)).toBeOnTheScreen();
});
