import type { Locator, Page } from '@playwright/test';

import { createChat, createUser, expect, sendMessage, test } from './support';
import { scrollUntilVisible } from './support/scrolling';
import { addHistory, findRow } from './support/thread';

function buildRange(first: number, count: number, step = 1): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/** The number in "Note <number>" or "Chat <number>". */
function parseRowNumber(text: string): number {
  return Number(/(?:Note|Chat) (\d+)/.exec(text)?.[1]);
}

/** The number of each of `rows`, in DOM order. */
async function readRowNumbers(rows: Locator): Promise<number[]> {
  return (await rows.allInnerTexts()).map(parseRowNumber);
}

async function expectConsecutiveRows(rows: Locator, step: 1 | -1): Promise<void> {
  const numbers = await readRowNumbers(rows);
  expect(numbers.length).toBeGreaterThan(5);
  expect(numbers).toEqual(buildRange(numbers[0] ?? 0, numbers.length, step));
}

function findNoteRows(page: Page): Locator {
  return page.getByRole('listitem').filter({ hasText: /Note \d+/ });
}

/** Presses `key` `count` times, and returns the number of the focused row after each press. */
async function collectFocusedRows(page: Page, key: string, count: number): Promise<number[]> {
  const numbers: number[] = [];
  for (let index = 0; index < count; index += 1) {
    await page.keyboard.press(key);
    // The list mounts the next rows on the scroll event of the following frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    // A locator finds the cell and reads it in two steps, between which it can be recycled.
    const text = await page.evaluate(
      () => document.activeElement?.closest<HTMLElement>('[role=listitem]')?.innerText ?? '',
    );
    numbers.push(parseRowNumber(text));
  }
  return numbers;
}

async function createHistory(messageCount: number) {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const { id: chatId } = await createChat(sam, [noor]);
  await addHistory(chatId, sam, messageCount);
  return { sam, noor, chatId, path: `/chats/${chatId}` };
}

test('a scrolled thread has its rows in reading order', async ({ openApp }) => {
  const { sam, path } = await createHistory(200);
  const page = await openApp(sam, path);
  await expect(findRow(page, 'Note 200')).toBeInViewport();

  await scrollUntilVisible(page, findRow(page, 'Note 120'), -300);

  await expectConsecutiveRows(findNoteRows(page), 1);
});

test('Shift+Tab visits each earlier message, across pages of history', async ({ openApp }) => {
  const { sam, path } = await createHistory(200);
  const page = await openApp(sam, path);
  await findRow(page, 'Note 200').getByRole('button').focus();

  const numbers = await collectFocusedRows(page, 'Shift+Tab', 70);

  expect(numbers).toEqual(buildRange(199, 70, -1));
});

test('Tab visits each later message of a scrolled thread', async ({ openApp }) => {
  const { sam, path } = await createHistory(200);
  const page = await openApp(sam, path);
  await expect(findRow(page, 'Note 200')).toBeInViewport();
  await scrollUntilVisible(page, findRow(page, 'Note 140'), -300);
  await findRow(page, 'Note 140').getByRole('button').focus();

  const numbers = await collectFocusedRows(page, 'Tab', 60);

  expect(numbers).toEqual(buildRange(141, 60));
});

test('a jump to a quoted message leaves no distant row in the reading order', async ({
  openApp,
}) => {
  const { sam, noor, chatId, path } = await createHistory(45);
  const { messages } = await sam.api.get('/api/v1/chats/{chat_id}/messages', {
    path: { chat_id: chatId },
  });
  const replyToId = messages.find(({ text }) => text === 'Note 2')?.id;
  await sendMessage(noor, chatId, 'Agreed', { replyToId });
  const page = await openApp(sam, path);

  await findRow(page, 'Agreed').getByText('Note 2').click();

  await expect(findRow(page, 'Note 1')).toBeInViewport();
  await expectConsecutiveRows(findNoteRows(page), 1);
});

test('scrolled search hits are in reading order', async ({ openApp }) => {
  const { sam } = await createHistory(100);
  const page = await openApp(sam, '/search');
  const hits = page.getByRole('button', { name: /Note \d+/ });
  await page.getByRole('textbox', { name: 'Search messages' }).fill('note');
  await expect(hits.first()).toBeVisible();

  await scrollUntilVisible(page, hits.filter({ hasText: 'Note 55' }), 300);

  await expectConsecutiveRows(hits, -1);
});

test('a chat that moves to the top is first in reading order, with its focus', async ({
  openApp,
}) => {
  const sam = await createUser('Sam');
  const { id: chatId } = await createChat(sam, [], { name: 'Chat 1' });
  await createChat(sam, [], { name: 'Chat 2' });
  await createChat(sam, [], { name: 'Chat 3' });
  const page = await openApp(sam);
  const chats = page.getByRole('button', { name: /^Chat \d/ });
  await chats.filter({ hasText: 'Chat 1' }).focus();

  await sendMessage(sam, chatId, 'Ramen?');

  await expect(chats.filter({ hasText: 'Ramen?' })).toBeFocused();
  expect(await readRowNumbers(chats)).toEqual([1, 3, 2]);
});
