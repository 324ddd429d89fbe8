import type { Page } from '@playwright/test';

/** Opens `path` as a server with TERMS_URL and PRIVACY_POLICY_URL would show it. */
export async function openWithLegalLinks(page: Page, path: string): Promise<void> {
  const json = {
    termsUrl: 'https://example.com/terms',
    privacyPolicyUrl: 'https://example.com/privacy',
  };
  await page.route('**/api/v1/legal-links', (route) => route.fulfill({ json }));
  await page.goto(path);
}
