import { readFile } from 'node:fs/promises';

import { createChat, createUser, expect, generateEmail, test } from './support';
import { decodeQrCode, getInviteLink, scanQrCode } from './support/invites';
import { signInByEmail, skipOnboarding } from './support/signIn';
import { getComposer } from './support/thread';

test('acceptance 10: a private invite shows its badge and waits for the owner', async ({
  openApp,
}) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam, [], { visibility: 'private' });
  const ownerPage = await openApp(sam, `/chats/${chat.id}/invite`);
  await expect(ownerPage.getByText('Private', { exact: true })).toBeVisible();

  const inviteePage = await openApp(null, await scanQrCode(ownerPage));
  await expect(inviteePage.getByText('Private', { exact: true })).toBeVisible();
  await ownerPage.goto(`/chats/${chat.id}/settings`);
  await inviteePage.getByRole('button', { name: 'Sign in to join' }).click();
  await signInByEmail(inviteePage, generateEmail());
  await skipOnboarding(inviteePage);
  await expect(inviteePage.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();

  await ownerPage.getByRole('button', { name: /^Let .+ in$/ }).click();
  await expect(getComposer(inviteePage)).toBeVisible();
});

test('the QR code on the screen and on the shared card decodes to the invite link', async ({
  openApp,
}) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam);
  const link = await getInviteLink(sam, chat.id);
  const page = await openApp(sam, `/chats/${chat.id}/invite`, { colorScheme: 'dark' });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share card' }).click();

  expect(await scanQrCode(page)).toBe(link.url);
  expect(decodeQrCode(await readFile(await (await download).path()))).toBe(link.url);
});

test('a code typed in lower case joins a public chat', async ({ openApp }) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const link = await getInviteLink(sam, (await createChat(sam)).id);
  const page = await openApp(noor);

  await page.getByRole('button', { name: 'Join with a code' }).click();
  await page.getByRole('textbox', { name: 'Invite code or link' }).fill(link.code.toLowerCase());
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Join chat' }).click();

  await expect(getComposer(page)).toBeVisible();
});
