import { expect, type Locator, type Page } from '@playwright/test';

/** Turns the wheel by `deltaY` over the middle of a phone's viewport until `row` is in it. */
export async function scrollUntilVisible(page: Page, row: Locator, deltaY: number): Promise<void> {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}
