import { createUser, expect, test } from './support';

test('the web compares the tiers and sends upgrades to the phone app', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account');

  await page.getByRole('button', { name: 'Upgrade' }).click();

  await expect(page.getByText('50 images a month')).toBeVisible();
  await expect(page.getByText('Upgrades are made in the Emcee phone app.')).toBeVisible();
});
