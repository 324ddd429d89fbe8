import type { Route } from '@playwright/test';

import { createChat, createUser, expect, runSql, sendMessage, test } from './support';
import { runWithLargeText } from './support/largeText';
import { createPoll } from './support/polls';
import { scrollUntilVisible } from './support/scrolling';
import { addHistory, findRow, getComposer, openMessageActions, sendText } from './support/thread';
import { SMALL_PHONE_VIEWPORT } from './support/viewports';

const LAYOUT_SETTLE_TIME_MS = 1000;

async function createSharedChat() {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const { id } = await createChat(sam, [noor]);
  return { sam, noor, chatId: id, path: `/chats/${id}` };
}

test('acceptance 12: a message sent in airplane mode goes through on reconnection', async ({
  openApp,
}) => {
  const { sam, noor, path } = await createSharedChat();
  const [samPage, noorPage] = await Promise.all([openApp(sam, path), openApp(noor, path)]);
  await expect(getComposer(samPage)).toBeVisible();
  await samPage.context().setOffline(true);

  await sendText(samPage, 'On my way');

  await expect(findRow(samPage, 'On my way')).toContainText('Sending');
  await expect(findRow(noorPage, 'On my way')).toHaveCount(0);

  await samPage.context().setOffline(false);

  await expect(findRow(noorPage, 'On my way')).toHaveCount(1);
  await expect(findRow(samPage, 'On my way').getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a reaction, an edit and a deletion reach the other member live', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createSharedChat();
  await sendMessage(sam, chatId, 'See you at 7');
  const [samPage, noorPage] = await Promise.all([openApp(sam, path), openApp(noor, path)]);

  await openMessageActions(noorPage, 'See you at 7');
  await noorPage.getByRole('checkbox', { name: 'React with 👍' }).click();
  await expect(samPage.getByRole('checkbox', { name: '👍 from Noor' })).toBeVisible();

  await openMessageActions(samPage, 'See you at 7');
  await samPage.getByRole('button', { name: 'Edit' }).click();
  await getComposer(samPage).fill('See you at 8');
  await samPage.getByRole('button', { name: 'Save changes' }).click();
  await expect(findRow(noorPage, 'See you at 8')).toContainText('Edited');

  await openMessageActions(samPage, 'See you at 8');
  await samPage.getByRole('button', { name: 'Delete' }).click();
  await samPage
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(findRow(noorPage, 'Message deleted')).toBeVisible();
});

test('Enter sends, except when it confirms an input-method composition', async ({ openApp }) => {
  const { sam, path } = await createSharedChat();
  const page = await openApp(sam, path);
  await getComposer(page).fill('你好');

  await getComposer(page).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await expect(getComposer(page)).toHaveValue('你好');

  await getComposer(page).press('Enter');
  await expect(findRow(page, '你好')).toHaveCount(1);
});

test('a search hit opens deep in the history, with a way back to the latest', async ({
  openApp,
}) => {
  const { sam, noor, chatId } = await createSharedChat();
  await addHistory(chatId, noor, 2000);
  const page = await openApp(sam, '/search');

  await page.getByRole('textbox', { name: 'Search messages' }).fill('NÖTE 777');
  await page.getByRole('button', { name: /Note 777/ }).click();
  await expect(findRow(page, 'Note 777')).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(findRow(page, 'Note 2000')).toBeInViewport();
});

test('scrolling up pages in the history with a bounded number of rows', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createSharedChat();
  await addHistory(chatId, noor, 130);
  const page = await openApp(sam, path);
  await findRow(page, 'Note 130').hover();

  await scrollUntilVisible(page, findRow(page, 'Note 1'), -1200);

  expect(await page.getByRole('listitem').count()).toBeLessThan(60);
});

test('a list at rest keeps its rows in position when an older page loads', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createSharedChat();
  await addHistory(chatId, noor, 130);
  const page = await openApp(sam, path);
  await findRow(page, 'Note 130').hover();
  const pageRoute = new Promise<Route>((resolve) => void page.route('**/messages?*', resolve));
  await scrollUntilVisible(page, findRow(page, 'Note 90'), -200);
  // FlashList chooses the row to hold in position once the scroll has ended.
  await page.waitForTimeout(LAYOUT_SETTLE_TIME_MS);
  const initialBox = await findRow(page, 'Note 95').boundingBox();

  await Promise.all([page.waitForResponse('**/messages?*'), (await pageRoute).continue()]);
  // The list corrects its offset after it measures the new rows, and gives no completion signal.
  await page.waitForTimeout(LAYOUT_SETTLE_TIME_MS);

  expect(await findRow(page, 'Note 95').boundingBox()).toEqual(initialBox);
});

test('a thread with 300 unread messages opens at the first of them', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createSharedChat();
  await addHistory(chatId, noor, 400);
  await runSql('UPDATE memberships SET last_read_sequence_number = 100 WHERE chat_id = $1', [
    chatId,
  ]);

  const page = await openApp(sam, path);

  await expect(findRow(page, 'Note 101')).toContainText('New messages');
  await expect(findRow(page, 'Note 101')).toBeInViewport();
});

test('the list stays at its end when a new card grows', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createSharedChat();
  await addHistory(chatId, noor, 40);
  const page = await openApp(sam, path);
  await expect(findRow(page, 'Note 40')).toBeInViewport();

  await createPoll(noor, chatId, 'Dinner?', ['Ramen', 'Pizza', 'Tacos', 'Curry', 'Salad']);

  await expect(findRow(page, 'Salad')).toBeInViewport({ ratio: 0.99 });
});

test('the jump button hides when a larger window shows the whole thread', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createSharedChat();
  for (let index = 1; index <= 12; index += 1) await sendMessage(noor, chatId, `Note ${index}`);
  const page = await openApp(sam, path, { viewport: { width: 390, height: 400 } });
  const jumpButton = page.getByRole('button', { name: 'Jump to latest' });
  await expect(jumpButton).toBeVisible();

  await page.setViewportSize({ width: 390, height: 900 });

  await expect(jumpButton).toBeHidden();
});

test('the composer shows its whole placeholder in large text', async ({ openApp }) => {
  const { sam, path } = await createSharedChat();
  const page = await openApp(sam, path, { viewport: SMALL_PHONE_VIEWPORT });
  await page.getByRole('checkbox', { name: 'Ask AI' }).check();

  await runWithLargeText(page, async () => {
    const clippedHeight = await getComposer(page).evaluate(
      (input) => input.scrollHeight - input.clientHeight,
    );

    expect(clippedHeight).toBe(0);
  });
});
