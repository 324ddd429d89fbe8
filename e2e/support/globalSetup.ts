import type { FullConfig } from '@playwright/test';

import { startServer } from './server';
import { exportWebApp } from './webExport';

/** Returns the global teardown. */
export default async function setUpTestRun(config: FullConfig): Promise<() => Promise<void>> {
  const [stopServer] = await Promise.all([
    startServer(config.metadata.seedDemoData === true),
    exportWebApp(),
  ]);
  return stopServer;
}
