import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { renderWithProviders } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { OnboardingScreen } from './OnboardingScreen';

const NEW_USER = buildUser({ displayName: 'Sunny Otter', isOnboarded: false });

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  apiMock.onPatch('/api/v1/me').reply(200, NEW_USER);
  renderWithProviders(<OnboardingScreen />, { user: NEW_USER });
});

it('says that messages are sent to the AI model', () => {
  expect(screen.getByText(/sent to the AI model/)).toBeOnTheScreen();
});

it('saves the name before the next step', async () => {
  fireEvent.changeText(screen.getByLabelText('Display name'), ' Sam ');

  pressButton('Continue');

  await screen.findByText('What are you into?');
  expect(getRequestBodies('patch', '/api/v1/me')).toEqual([{ displayName: 'Sam' }]);
});

it('saves nothing but completion when every step is skipped', async () => {
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) pressButton('Skip');

  await waitFor(() =>
    expect(getRequestBodies('patch', '/api/v1/me')).toEqual([{ isOnboarded: true }]),
  );
});

it('stays on the step with its input when saving fails', async () => {
  apiMock.onPatch('/api/v1/me').networkError();
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Sam');

  pressButton('Continue');

  await screen.findByText(/Can’t reach Emcee/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Sam');
});
