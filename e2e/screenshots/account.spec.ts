import {
  captureScreen,
  createUser,
  expect,
  generateEmail,
  readSignInCode,
  runSql,
  signInDemoUser,
  test,
} from '../support';
import { openWithLegalLinks } from '../support/legalLinks';
import { LONG_NAME } from '../support/names';
import { addVirtualAuthenticator } from '../support/passkeys';
import { requestSignInCode } from '../support/signIn';

test('sign-in and onboarding', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null, 'about:blank');
  await openWithLegalLinks(page, '/');
  await expect(page.getByRole('link', { name: 'Terms of use' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await requestSignInCode(page, email);
  const code = await readSignInCode(email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');
  await codeField.fill(code.slice(0, 3));
  await captureScreen(page, 'sign-in-code');
  await codeField.fill(code);

  const continueButton = page.getByRole('button', { name: 'Continue' });
  await page.getByRole('textbox', { name: 'Display name' }).fill('Sam');
  await captureScreen(page, 'onboarding-name');
  await continueButton.click();
  for (const name of ['Coffee', 'Games', 'Live music'])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'onboarding-interests');
  await continueButton.click();
  for (const name of ['Friday Evening', 'Sunday Morning', 'Wednesday Afternoon'])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'onboarding-free-times');
  await continueButton.click();
  await expect(page.getByRole('button', { name: 'Type a city' })).toBeVisible();
  await captureScreen(page, 'onboarding-location');
});

test('account', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Sam'), 'about:blank');
  await openWithLegalLinks(page, '/account');
  await expect(page.getByText('AI replies today')).toBeVisible();
  await captureScreen(page, 'account');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await captureScreen(page, 'drawer');
  await page.getByRole('button', { name: 'Account', exact: true }).click();
  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScreen(page, 'account-appearance');
  await page.getByRole('radio', { name: 'Match my device' }).click();
  await page.getByRole('link', { name: 'Terms of use' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-end');
});

test('account with a long name whose usage fails to load', async ({ openApp }) => {
  const page = await openApp(await createUser(LONG_NAME), 'about:blank');
  await page.route('**/api/v1/me/usage', (route) => route.fulfill({ status: 500 }));
  await page.goto('/account');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'account-usage-error');
});

for (const [path, heading] of Object.entries({
  profile: 'Profile',
  interests: 'Interests',
  city: 'City',
})) {
  test(`account ${path}`, async ({ openApp }) => {
    const page = await openApp(await signInDemoUser('Sam'), `/account/${path}`);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, `account-${path}`);
  });
}

test('account free times', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Sam'), '/account/free-times');
  await expect(page.getByRole('heading', { name: 'Free times' })).toBeVisible();
  await captureScreen(page, 'account-free-times');
  await page.getByRole('button', { name: 'Add an exact time' }).click();
  await page.getByRole('checkbox', { name: 'Sat', exact: true }).click();
  await captureScreen(page, 'account-exact-time');
});

test('passkeys', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account/passkeys');
  await addVirtualAuthenticator(page);
  await expect(page.getByText('Skip the email code')).toBeVisible();
  await captureScreen(page, 'passkeys-empty');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText(/^Added /)).toBeVisible();
  await captureScreen(page, 'passkeys');
});

test('devices', async ({ openApp }) => {
  const sam = await createUser('Sam');
  await runSql(
    `INSERT INTO user_sessions (id, user_id, device_name, created_at, expires_at)
     VALUES (gen_random_uuid(), $1, 'iPhone 17', now() - interval '9 days', now() + interval '9 days')`,
    [sam.id],
  );
  const page = await openApp(sam, '/account/devices');
  await expect(page.getByText('iPhone 17')).toBeVisible();
  await captureScreen(page, 'devices');
});

test('account deletion', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/account/delete');
  await expect(page.getByText('Here’s what happens')).toBeVisible();
  await captureScreen(page, 'account-deletion');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'account-deletion-confirmation');
});
