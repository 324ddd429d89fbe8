import type { Page } from '@playwright/test';

import { createChat, createUser, expect, sendMessage, test } from './support';
import { findRow } from './support/thread';

/** Playwright's own touchscreen only taps. */
async function swipeRight(page: Page, y: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 60, y }],
  });
  for (const x of [90, 120, 150, 180]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe to the right starts a reply', async ({ openApp }) => {
  const sam = await createUser();
  const chat = await createChat(sam);
  await sendMessage(sam, chat.id, 'Ramen?');
  const page = await openApp(sam, `/chats/${chat.id}`, { hasTouch: true });
  const text = findRow(page, 'Ramen?').getByText('Ramen?');
  await text.hover({ trial: true });
  const { y, height } = (await text.boundingBox())!;

  await swipeRight(page, y + height / 2);

  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
});

test('a drag down closes a sheet', async ({ openApp }) => {
  const sam = await createUser();
  const page = await openApp(sam, `/chats/${(await createChat(sam)).id}`);
  await page.getByRole('button', { name: 'Add to message' }).click();

  await page.getByRole('dialog').getByText('Add to message').hover();
  await page.mouse.down();
  await page.mouse.move(100, page.viewportSize()!.height - 1, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a screen that was never opened opens offline once the app has been idle', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('secondaryScreens')),
  );
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Game night' }).click();

  await expect(page.getByText('Charades')).toBeVisible();
});
