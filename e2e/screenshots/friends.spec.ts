import { captureScreen, createUser, expect, signInDemoUser, test } from '../support';

test('friends', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Ines'), '/friends');
  await expect(page.getByRole('button', { name: 'Accept Alex' })).toBeVisible();
  await captureScreen(page, 'friends');

  await page.getByRole('button', { name: 'Add a friend' }).click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await captureScreen(page, 'friends-add');
});

test('a first friend link and a block', async ({ openApp }) => {
  const longName = 'Maximiliana Featherstonehaugh-Villanueva';
  const [sam, otherUser] = await Promise.all([createUser('Sam'), createUser(longName)]);
  const page = await openApp(sam, '/friends');
  await expect(page.getByRole('heading', { name: 'Find your people' })).toBeVisible();
  await captureScreen(page, 'friends-empty');

  await page.goto((await otherUser.api.put('/api/v1/me/friend-link')).url);
  await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
  await captureScreen(page, 'friends-link');

  await sam.api.put('/api/v1/blocks/{user_id}', { path: { user_id: otherUser.id } });
  await page.goto('/blocked');
  await expect(page.getByRole('button', { name: `Unblock ${longName}` })).toBeVisible();
  await captureScreen(page, 'friends-blocked');
});
