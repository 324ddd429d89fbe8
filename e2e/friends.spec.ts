import { createUser, expect, test } from './support';
import { scanQrCode } from './support/invites';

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
