import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { JoinState } from '../../api/invites';
import { saveJoinIntent } from '../../stores/joinIntentStore';
import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { CHAT_ID } from '../../testing/messages';
import { getCurrentRoute, renderScreen } from '../../testing/render';
import { JoinScreen } from './JoinScreen';

const code = 'K7QM2XWD';
const INVITE_URL = `/api/v1/invites/${code}`;
const CHAT = { name: 'Friday crew', roomType: 'friends', visibility: 'private', memberCount: 4 };

/** Answers the state requests with `statuses`, in order. */
function renderSignedIn(...statuses: JoinState['status'][]) {
  for (const status of statuses) {
    apiMock.onGet(`${INVITE_URL}/state`).replyOnce(200, { status, chatId: CHAT_ID, chat: CHAT });
  }
  apiMock.onPost(`${INVITE_URL}/join`).reply(200);
  renderScreen(JoinScreen, { code });
}

it('tells a signed-out invitee that members see the history', async () => {
  apiMock.onGet(INVITE_URL).reply(200, CHAT);

  renderScreen(JoinScreen, { code }, { user: null });

  expect(await screen.findByText(/see the chat’s whole history/)).toBeOnTheScreen();
});

it.each([
  ['invite_expired', 'This invite has expired'],
  ['invite_used_up', 'This invite is used up'],
  ['invite_revoked', 'This invite was revoked'],
  ['invite_not_found', 'We can’t find this invite'],
])('explains %s', async (errorCode, name) => {
  apiMock.onGet(INVITE_URL).reply(410, { code: errorCode });

  renderScreen(JoinScreen, { code }, { user: null });

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('does not join just because a link was opened', async () => {
  renderSignedIn('open');

  await screen.findByRole('button', { name: 'Join chat' });

  expect(getRequestBodies('post', `${INVITE_URL}/join`)).toEqual([]);
});

it('asks to join without another press for a user who signed in to join', async () => {
  saveJoinIntent(code);

  renderSignedIn('needsApproval', 'pending');

  expect(await screen.findByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
});

it('opens the chat after joining', async () => {
  renderSignedIn('open', 'member');

  fireEvent.press(await screen.findByRole('button', { name: 'Join chat' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { chatId: CHAT_ID } }),
  );
});

it('explains a link that was used up while its preview was open', async () => {
  renderSignedIn('open');
  apiMock.onPost(`${INVITE_URL}/join`).reply(410, { code: 'invite_used_up' });
  apiMock.onGet(`${INVITE_URL}/state`).replyOnce(410, { code: 'invite_used_up' });

  fireEvent.press(await screen.findByRole('button', { name: 'Join chat' }));

  expect(await screen.findByRole('heading', { name: 'This invite is used up' })).toBeOnTheScreen();
});

it('says so when the owner declined', async () => {
  renderSignedIn('declined');

  expect(await screen.findByText('The owner didn’t let you in')).toBeOnTheScreen();
});

it("opens the plan's invite for a plan's code", async () => {
  apiMock.onGet(`${INVITE_URL}/state`).reply(404, { code: 'invite_is_for_plan' });

  renderScreen(JoinScreen, { code });

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'PlanInvite', params: { code } }));
});
