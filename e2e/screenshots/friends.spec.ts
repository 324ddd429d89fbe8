import { captureScreen, createUser, expect, signInDemoUser, test } from '../support';
import { createFriendship, sendFriendRequest } from '../support/invites';
import { ARABIC_NAME, LONG_NAME } from '../support/names';

test('friends', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Ines'), '/friends');
  await expect(page.getByRole('button', { name: 'Accept Alex' })).toBeVisible();
  await captureScreen(page, 'friends');

  await page.getByRole('button', { name: 'Add a friend' }).click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await captureScreen(page, 'friends-add');

  await page.getByRole('button', { name: 'Enter a friend’s code' }).click();
  await page.getByRole('textbox', { name: 'Friend’s code or link' }).fill('ZZZZ ZZZZ');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('We can’t find that code')).toBeVisible();
  await captureScreen(page, 'friends-code-unknown');
});

test('a first friend link and a block', async ({ openApp }) => {
  const [sam, otherUser] = await Promise.all([createUser('Sam'), createUser(LONG_NAME)]);
  const page = await openApp(sam, '/friends');
  await expect(page.getByRole('heading', { name: 'Find your people' })).toBeVisible();
  await captureScreen(page, 'friends-empty');

  await page.goto((await otherUser.api.put('/api/v1/me/friend-link')).url);
  await expect(page.getByRole('button', { name: 'Add friend' })).toBeVisible();
  await captureScreen(page, 'friends-link');

  await sam.api.put('/api/v1/blocks/{user_id}', { path: { user_id: otherUser.id } });
  await page.goto('/blocked');
  await expect(page.getByRole('button', { name: `Unblock ${LONG_NAME}` })).toBeVisible();
  await captureScreen(page, 'friends-blocked');
});

test('long and Arabic names', async ({ openApp }) => {
  const sam = await createUser('Sam');
  await sendFriendRequest(await createUser(LONG_NAME), sam);
  await createFriendship(sam, await createUser(ARABIC_NAME));
  await sendFriendRequest(sam, await createUser('Theo'));
  const page = await openApp(sam, '/friends');
  await expect(page.getByRole('button', { name: `Accept ${LONG_NAME}` })).toBeVisible();
  await captureScreen(page, 'friends-long-names');
});

test('nobody blocked, and an unknown link', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/blocked');
  await expect(page.getByRole('heading', { name: 'Nobody is blocked' })).toBeVisible();
  await captureScreen(page, 'friends-blocked-empty');

  await page.goto('/friend/ZZZZZZZZ');
  await expect(page.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible();
  await captureScreen(page, 'friends-link-unknown');
});
