import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { runWithLargeText } from './largeText';
import { SCREENSHOT_DIRECTORY } from './paths';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, WIDE_VIEWPORT } from './viewports';

const VIEWPORTS = [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT, WIDE_VIEWPORT];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SETTLE_TIME_MS = 250;

function getRequestedViewports() {
  const widths: string = process.env.SCREENSHOT_WIDTHS ?? '390';
  return widths.split(',').map((width) => {
    const viewport = VIEWPORTS.find((candidate) => candidate.width === Number(width));
    if (!viewport) throw new Error(`SCREENSHOT_WIDTHS takes 320, 390 and 1280, not "${width}"`);
    return viewport;
  });
}

/** Fails the test, without stopping it, for each WCAG 2.1 AA violation that axe finds. */
async function checkAccessibility(page: Page, description: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `Accessibility violations in ${description}`).toEqual([]);
}

async function saveScreenshot(page: Page, baseName: string): Promise<void> {
  // Layout measurement and JavaScript-driven animations give no completion signal.
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${baseName}.png`) });
}

/**
 * Saves screenshots/<name>-<scheme>-<width>.png in both colour schemes at each width of
 * SCREENSHOT_WIDTHS, then restores the light scheme and the viewport. AXE=1 also runs axe, and
 * LARGE_TEXT=1 also saves <name>-large-text.png.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const initialViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  // The pointer would otherwise leave a hover state on the control that was clicked last.
  await page.mouse.move(0, 0);
  for (const viewport of getRequestedViewports()) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const baseName = `${name}-${colorScheme}-${viewport.width}`;
      await saveScreenshot(page, baseName);
      if (process.env.AXE === '1') await checkAccessibility(page, baseName);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(initialViewport);
  if (process.env.LARGE_TEXT === '1') {
    await page.waitForTimeout(SETTLE_TIME_MS);
    await runWithLargeText(page, () => saveScreenshot(page, `${name}-large-text`));
  }
}
