import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig(testConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  metadata: { seedDemoData: true },
  // Every test signs in to the same demo accounts.
  workers: 1,
  timeout: 240_000,
  use: { deviceScaleFactor: 2 },
});
