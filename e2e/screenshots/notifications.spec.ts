import { captureScreen, expect, signInDemoUser, test } from '../support';

test('notification settings', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Sam'), '/account/notifications');
  await expect(page.getByRole('switch', { name: 'Games' })).toBeVisible();
  await captureScreen(page, 'notification-settings');
});
