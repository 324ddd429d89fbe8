import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/sessionStore';
import { apiMock } from '../../testing/apiMock';
import { renderScreen } from '../../testing/render';
import { AccountScreen } from './AccountScreen';

const buildStatus = (usedCount: number, limit: number | null) => ({
  usedCount,
  limit,
  resetsAt: '2027-02-01T00:00:00Z',
});

beforeEach(async () => {
  apiMock.onGet('/api/v1/me/usage').reply(200, {
    tier: 'plus',
    aiReplies: buildStatus(41, null),
    images: buildStatus(5, 20),
    weeklyIdeas: buildStatus(0, 3),
  });
  renderScreen(AccountScreen);
  await screen.findByText('Images this month');
});

it('shows a limited quota as a meter', () => {
  expect(screen.getByRole('progressbar', { name: 'Images this month' })).toHaveAccessibilityValue({
    now: 25,
  });
});

it('shows an unlimited quota as a count', () => {
  expect(screen.getByText('41 · unlimited')).toBeOnTheScreen();
});

it('signs out on this device when the server is unreachable', async () => {
  apiMock.onDelete('/api/v1/auth/session').networkError();
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  fireEvent.press(within(screen.getByTestId('confirmation-dialog')).getByText('Sign out'));

  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
});
