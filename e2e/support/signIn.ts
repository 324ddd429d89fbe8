import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './mail';

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

/** Goes from the Sign-in screen to onboarding, or to the app for an existing account. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await readSignInCode(email));
}

export async function skipOnboarding(page: Page): Promise<void> {
  for (const step of [1, 2, 3, 4]) {
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 4` })).toBeVisible();
    await page.getByRole('button', { name: 'Skip' }).click();
  }
}
