import { createChat, createUser, expect, test } from './support';
import { getInviteLink, scanQrCode } from './support/invites';

test('a scanned personal link leads to a friendship once its owner accepts', async ({
  openApp,
}) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const samPage = await openApp(sam, '/friends/add');
  const noorPage = await openApp(noor, await scanQrCode(samPage));
  await samPage.goto('/friends');

  await noorPage.getByRole('button', { name: 'Add friend' }).click();
  await samPage.getByRole('button', { name: 'Accept Noor' }).click();

  await expect(samPage.getByRole('heading', { name: '1 friend' })).toBeVisible();
  await expect(noorPage.getByText('Your friend', { exact: true })).toBeVisible();
});

test('a chat’s code typed as a friend’s code opens the invitation', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const { code } = await getInviteLink(sam, (await createChat(sam)).id);
  const page = await openApp(await createUser('Noor'), '/friends/add');

  await page.getByRole('button', { name: 'Enter a friend’s code' }).click();
  await page.getByRole('textbox', { name: 'Friend’s code or link' }).fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Join chat' })).toBeVisible();
});
