import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildFriendOverview } from '../../testing/chats';
import { buildMember } from '../../testing/messages';
import { renderScreen } from '../../testing/render';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { FriendsScreen } from './FriendsScreen';

const noor = buildMember('Noor');

/** Answers the overview requests with `overviews`, in order. */
function mockOverviews(...overviews: Parameters<typeof buildFriendOverview>[0][]) {
  for (const overview of overviews) {
    apiMock.onGet('/api/v1/friends').replyOnce(200, buildFriendOverview(overview));
  }
}

it('moves an accepted request to the friends', async () => {
  mockOverviews({ incomingRequests: [noor] }, { friends: [noor] });
  apiMock.onPut('/api/v1/friends/user-noor').reply(204);
  renderScreen(FriendsScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Accept Noor' }));

  expect(await screen.findByRole('heading', { name: '1 friend' })).toBeOnTheScreen();
});

it('blocks a friend after a confirmation', async () => {
  mockOverviews({ friends: [noor] });
  renderScreen(FriendsScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Noor' }));
  fireEvent.press(screen.getByRole('button', { name: 'Block' }));
  await screen.findByText('Block Noor?');
  fireEvent.press(screen.getByLabelText('Block'));

  await waitFor(() => expect(getRequestBodies('put', '/api/v1/blocks/user-noor')).toHaveLength(1));
});

it('unblocks a user', async () => {
  mockOverviews({ blockedUsers: [noor] }, {});
  apiMock.onDelete('/api/v1/blocks/user-noor').reply(204);
  renderScreen(BlockedUsersScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock Noor' }));

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
