import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../testing/apiMock';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { JoinByCodeScreen } from './JoinByCodeScreen';

const code = 'K7QM2XWD';
const KIND_URL = `/api/v1/invites/${code}/kind`;

function submitText(text: string) {
  renderScreen(JoinByCodeScreen);
  fireEvent.changeText(screen.getByLabelText('Invite code or link'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it.each([
  ['chat', 'Join'],
  ['plan', 'PlanInvite'],
  ['friend', 'FriendLink'],
])('opens the code of a %s on the %s screen', async (kind, name) => {
  apiMock.onGet(KIND_URL).reply(200, { kind });

  submitText('k7qm 2xwd');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name, params: { code } }));
});

it('shows an unknown code as the error of its field', async () => {
  apiMock.onGet(KIND_URL).reply(404, { code: 'link_code_not_found' });

  submitText(code);

  expect(await screen.findByText(/We can’t find that code/)).toBeOnTheScreen();
});

it('refuses a code of the wrong length', () => {
  submitText('K7QM');

  expect(screen.getByText('A code has 8 letters and digits.')).toBeOnTheScreen();
});
