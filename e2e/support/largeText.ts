import type { Page } from '@playwright/test';

const FONT_SCALE = 2;

/**
 * Doubles the font size and line height of all text except icons, as a phone's largest font scale
 * does, until `callback` resolves. A browser has no such setting for pixel sizes, so the app's own
 * `fontScale` stays 1, and text that limits its multiplier is doubled too.
 */
export async function runWithLargeText(page: Page, callback: () => Promise<void>): Promise<void> {
  const styleElement = await page.evaluateHandle((fontScale) => {
    const elements = document.querySelectorAll<HTMLElement>('[dir], input, textarea');
    const rules = [...elements].map((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!fontFamily.includes('Lexend')) return '';
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${fontScale}) !important;
        line-height: calc(${lineHeight} * ${fontScale}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  }, FONT_SCALE);
  await callback();
  await styleElement.evaluate((style) => {
    style.remove();
    for (const element of document.querySelectorAll<HTMLElement>('[data-text-index]')) {
      delete element.dataset.textIndex;
    }
  });
}
