import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '../../testing/apiMock';
import { buildInviteLink } from '../../testing/chats';
import { CHAT_ID } from '../../testing/messages';
import { renderScreen } from '../../testing/render';
import { InviteLinksScreen } from './InviteLinksScreen';

const LINKS_URL = `/api/v1/chats/${CHAT_ID}/invites`;

it('creates a link with a limit on its uses', async () => {
  const link = buildInviteLink({ maxUses: 5 });
  apiMock.onGet(LINKS_URL).replyOnce(200, { links: [] });
  apiMock.onGet(LINKS_URL).replyOnce(200, { links: [link] });
  apiMock.onPost(LINKS_URL).reply(201, link);
  renderScreen(InviteLinksScreen, { chatId: CHAT_ID });
  await screen.findByText('No active links');

  fireEvent.press(screen.getByRole('button', { name: 'New link' }));
  fireEvent.press(screen.getByRole('radio', { name: '5 people' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create link' }));

  expect(await screen.findByText('5 uses left · expires in 7 days')).toBeOnTheScreen();
  expect(getRequestBodies('post', LINKS_URL)).toMatchObject([{ maxUses: 5 }]);
});

it('revokes a link after a confirmation', async () => {
  apiMock.onGet(LINKS_URL).replyOnce(200, { links: [buildInviteLink()] });
  apiMock.onGet(LINKS_URL).replyOnce(200, { links: [] });
  apiMock.onDelete(`${LINKS_URL}/invite-1`).reply(204);
  renderScreen(InviteLinksScreen, { chatId: CHAT_ID });

  fireEvent.press(await screen.findByRole('button', { name: 'Revoke link K7QM 2XWD' }));
  await screen.findByText('Revoke this link?');
  fireEvent.press(screen.getByLabelText('Revoke'));

  expect(await screen.findByText('No active links')).toBeOnTheScreen();
});
