import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { CHROMIUM_ARGUMENTS, findChromium } from './chromium';

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Launch options for a Chromium whose microphone plays a test tone. */
export const FAKE_MICROPHONE_OPTIONS = {
  executablePath: findChromium(),
  args: [
    ...CHROMIUM_ARGUMENTS,
    '--use-fake-device-for-media-stream',
    // The headless shell refuses `getUserMedia` without this, even with the permission granted.
    '--use-fake-ui-for-media-stream',
  ],
};

/** A gradient from `red` and `green` towards blue. */
export function buildPhoto(name: string, width = 600, height = 400, red = 240, green = 160) {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index += 1) {
    const fraction = index / (width * height);
    png.data.set([red * (1 - fraction / 2), green, 90 + 140 * fraction, 255], index * 4);
  }
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

export function buildDocument(name: string, content: string | Buffer): TestFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function chooseAttachAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add to message').click();
  await getButton(page, name).click();
}

export async function pickFiles(page: Page, action: 'Photos' | 'File', files: TestFile[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await chooseAttachAction(page, action);
  await (await fileChooser).setFiles(files);
}

export async function pressSheetSend(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: /^Send/ }).click();
}

/** Leaves every upload of `page` unanswered. */
export async function stallUploads(page: Page): Promise<void> {
  await page.route('**/attachments?*', () => {});
}
