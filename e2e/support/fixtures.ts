import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { getServerAddresses } from './server';
import { generateClientAddressHeader, type TestUser } from './users';

/** The key that src/services/tokenStorage.web.ts reads. */
const TOKEN_STORAGE_KEY = 'emcee.token';

interface Fixtures {
  /**
   * Opens `path` in a new browser context, signed in as `user` or signed out for null. An uncaught
   * exception in the page fails the test.
   */
  openApp: (user: TestUser | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

function buildStorageState(user: TestUser | null): BrowserContextOptions['storageState'] {
  const localStorage = user ? [{ name: TOKEN_STORAGE_KEY, value: user.token }] : [];
  return { cookies: [], origins: [{ origin: getServerAddresses().appUrl, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (user, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: getServerAddresses().appUrl,
        extraHTTPHeaders: generateClientAddressHeader(),
        storageState: buildStorageState(user),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      // The error boundary logs what it catches, and the reporter prints this for a failed test.
      context.on('console', (message) => {
        if (message.type() !== 'error') return;
        const body = Buffer.from(message.text());
        testInfo.attachments.push({ name: 'console.error', contentType: 'text/plain', body });
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'Uncaught exceptions in the app').toEqual([]);
  },
});
