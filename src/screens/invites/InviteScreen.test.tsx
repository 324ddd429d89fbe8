import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { queryClient } from '../../api/queryClient';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildFriendOverview, buildInviteLink } from '../../testing/chats';
import { buildChat, buildMember, CHAT_ID } from '../../testing/messages';
import { renderScreen } from '../../testing/render';
import { InviteScreen } from './InviteScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///card.png' }));

const CHAT_URL = `/api/v1/chats/${CHAT_ID}`;

beforeEach(async () => {
  const friends = ['Alex', 'Ines', 'Noor'].map(buildMember);
  apiMock.onGet(CHAT_URL).reply(200, buildChat());
  apiMock.onPut(`${CHAT_URL}/invites/current`).reply(200, buildInviteLink());
  apiMock.onGet('/api/v1/friends').reply(200, buildFriendOverview({ friends }));
  renderScreen(InviteScreen, { chatId: CHAT_ID });
  await screen.findByText('Ines');
});

it('shows who can join and when the link expires', () => {
  expect(screen.getByText('The owner approves who joins · expires in 7 days')).toBeOnTheScreen();
});

it('says so when the link has few uses left', async () => {
  apiMock
    .onPut(`${CHAT_URL}/invites/current`)
    .reply(200, { ...buildInviteLink(), maxUses: 1, useCount: 0 });

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText(/1 use left/)).toBeOnTheScreen();
});

it('does not offer a friend who is already a member', () => {
  expect(screen.queryByRole('checkbox', { name: 'Noor' })).toBeNull();
  expect(screen.getByText('In this chat')).toBeOnTheScreen();
});

it('invites the picked friends at once', async () => {
  const userIds = ['user-alex', 'user-ines'];
  apiMock.onPost(`${CHAT_URL}/members`).reply(200, { addedIds: userIds, pendingIds: [] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Alex' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Ines' }));
  fireEvent.press(screen.getByRole('button', { name: 'Invite 2 friends' }));

  expect(await screen.findByText('2 friends added')).toBeOnTheScreen();
  expect(getRequestBodies('post', `${CHAT_URL}/members`)).toEqual([{ userIds }]);
});

it('shares the link as text', () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  fireEvent.press(screen.getByRole('button', { name: 'Text' }));

  expect(share).toHaveBeenCalledWith({
    message: 'Join “Friday crew” on Emcee: https://emcee.test/join/K7QM2XWD',
  });
});

it('shares the card as an image', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Share card' }));

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith('file:///card.png', expect.anything()),
  );
});
