import { captureScreen, expect, signInDemoUser, test } from '../support';

test('message search', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser());
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('heading', { name: 'Find a message' })).toBeVisible();
  await captureScreen(page, 'search-intro');

  await page.getByLabel('Search messages').fill('fri');
  await expect(page.getByText('Friday', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'search-results');

  await page.getByLabel('Search messages').fill('xylophone');
  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
  await captureScreen(page, 'search-empty');
});
