import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import {
  createChat,
  createUser,
  expect,
  generateEmail,
  runSql,
  sendMessage,
  test,
} from './support';
import { addVirtualAuthenticator } from './support/passkeys';
import { signInByEmail, skipOnboarding } from './support/signIn';

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

async function confirmDialog(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

async function signOut(page: Page) {
  await clickButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
}

test('onboarding saves every step, then opens the link that was opened signed out', async ({
  openApp,
}) => {
  const page = await openApp(null, '/account');
  await signInByEmail(page, generateEmail());

  await page.getByRole('textbox', { name: 'Display name' }).fill('🦊 Kit');
  await clickButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await clickButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Friday Evening' }).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Type a city');
  await page.getByRole('dialog').getByRole('textbox').fill('lyon');
  await page.getByRole('button', { name: /^Lyon/ }).first().click();
  await clickButton(page, 'Start chatting');

  await expect(page.getByRole('button', { name: 'Edit profile' })).toContainText('🦊 Kit');
  await expect(page.getByRole('button', { name: 'Interests 1 picked' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Free times 1 day a week' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'City Lyon' })).toBeVisible();
});

test('a pending link survives a reload during sign-up', async ({ openApp }) => {
  const page = await openApp(null, '/account/interests');
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();

  await signInByEmail(page, generateEmail());
  await skipOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Interests' })).toBeVisible();
});

test('a nested link keeps its address', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account/interests');

  await expect(page.getByRole('heading', { name: 'Interests' })).toBeVisible();

  expect(new URL(page.url()).pathname).toBe('/account/interests');
});

test('a passkey that was added in Account signs the user in', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account');
  await addVirtualAuthenticator(page);
  await clickButton(page, 'Passkeys');
  await clickButton(page, 'Add a passkey');
  await expect(page.getByText(/^Added /)).toBeVisible();
  await clickButton(page, 'Back');
  await signOut(page);

  await clickButton(page, 'Use a passkey');

  await clickButton(page, 'Open menu');
  await expect(page.getByRole('button', { name: /^Sam Free/ })).toBeVisible();
});

test('a picked photo becomes the profile photo', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account/profile');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Add a photo'),
  ]);

  await chooser.setFiles('assets/icon.png');

  await expect(page.locator('img[src*="/avatars/"]').last()).toHaveJSProperty('naturalWidth', 384);
});

test('a revoked session returns to Sign-in', async ({ openApp }) => {
  const sam = await createUser('Sam');
  await runSql('DELETE FROM user_sessions WHERE user_id = $1', [sam.id]);

  const page = await openApp(sam, '/account');

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('Account opens from the cache while the API is unreachable', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('usedCount'));
  await page.route('**/api/**', (route) => route.abort());

  await page.reload();

  await expect(page.getByText('You’re offline. Showing what’s saved.').last()).toBeVisible();
  await expect(page.getByText('0 of 30')).toBeVisible();
});

test('signing out leaves none of the account’s data in the browser', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const page = await openApp(sam, '/account');
  await page.waitForFunction((email) => JSON.stringify(localStorage).includes(email), sam.email);

  await signOut(page);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(sam.email);
});

test('the data download is a ZIP archive of the user’s data', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download my data'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^emcee-data-.*\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*data\.json/s);
});

test('deleting an account signs it out and shows its messages as "Deleted user"', async ({
  openApp,
}) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const chat = await createChat(sam, [noor]);
  await sendMessage(sam, chat.id, 'See you all');
  const noorPage = await openApp(noor, `/chats/${chat.id}`);
  await expect(noorPage.getByText('See you all', { exact: true })).toBeVisible();
  const samPage = await openApp(sam, '/account/delete');

  await clickButton(samPage, 'Delete my account');
  await confirmDialog(samPage, 'Delete');

  await expect(samPage.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect(noorPage.getByText('Deleted user', { exact: true })).toBeVisible();
});
