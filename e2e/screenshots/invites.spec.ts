import path from 'node:path';

import { captureScreen, createChat, createUser, expect, runSql, test } from '../support';
import { createFriendship, getInviteLink } from '../support/invites';
import { SCREENSHOT_DIRECTORY } from '../support/paths';

async function createPrivateChat() {
  const sam = await createUser('Sam');
  const chat = await createChat(sam, [], { roomType: 'friends', visibility: 'private' });
  return { sam, chat, link: await getInviteLink(sam, chat.id) };
}

test('invite', async ({ openApp }) => {
  const { sam, chat } = await createPrivateChat();
  for (const name of ['Noor', 'Theo', 'Ines']) await createFriendship(sam, await createUser(name));
  const page = await openApp(sam, `/chats/${chat.id}/invite`);
  await page.getByRole('checkbox', { name: 'Ines' }).click();
  await page.getByRole('checkbox', { name: 'Noor' }).click();
  await captureScreen(page, 'invite');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share card' }).click();
  await (await download).saveAs(path.join(SCREENSHOT_DIRECTORY, 'invite-shared-card.png'));

  await page.getByRole('button', { name: 'Invite links' }).click();
  await expect(page.getByRole('button', { name: /^Revoke link/ })).toBeVisible();
  await captureScreen(page, 'invite-links');

  await page.getByRole('button', { name: 'New link' }).click();
  await captureScreen(page, 'invite-new-link');
});

test('signed-out preview and expired link', async ({ openApp }) => {
  const { link } = await createPrivateChat();
  const page = await openApp(null, link.url);
  await expect(page.getByRole('button', { name: 'Sign in to join' })).toBeVisible();
  await captureScreen(page, 'join-signed-out');

  await runSql('UPDATE invites SET expires_at = now() WHERE id = $1', [link.id]);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'This invite has expired' })).toBeVisible();
  await captureScreen(page, 'join-expired');
});

test('joining by code', async ({ openApp }) => {
  const { link } = await createPrivateChat();
  const page = await openApp(await createUser('Noor'), '/join');
  await page.getByRole('textbox', { name: 'Invite code or link' }).fill(link.code);
  await captureScreen(page, 'join-by-code');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen(page, 'join-waiting');

  await page.goto('/');
  await expect(page.getByText('You asked to join')).toBeVisible();
  await captureScreen(page, 'chats-waiting');
});
