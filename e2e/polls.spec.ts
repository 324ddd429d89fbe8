import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { addModelRule, createChat, createUser, expect, test } from './support';
import { askHostWithRule, buildToolCallRule, getDinnerTime } from './support/assistant';
import { createPlace } from './support/plans';
import { closePoll, createPoll, createTimeSearch, EVERY_EVENING } from './support/polls';
import { findRow, openMessageActions } from './support/thread';

// A city that no other test and no demo place uses.
const TALLINN = { lat: 59.437, lng: 24.7535 };

async function openMenuEntry(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Chat menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('a member starts a poll and sees a vote arrive', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const path = `/chats/${(await createChat(sam, [noor])).id}`;
  const [samPage, noorPage] = [await openApp(sam, path), await openApp(noor, path)];
  await openMenuEntry(samPage, 'Poll');
  await samPage.getByRole('textbox', { name: 'Question' }).fill('Dinner?');
  await samPage.getByRole('textbox', { name: 'Option 1' }).fill('Sushi');
  await samPage.getByRole('textbox', { name: 'Option 2' }).fill('Pizza');
  await samPage.getByRole('button', { name: 'Start poll' }).click();

  await noorPage.getByRole('radio', { name: 'Pizza' }).click();

  await expect(samPage.getByRole('radio', { name: 'Pizza, 1 vote, Noor' })).toBeVisible();
});

test('the creator deletes a poll with a long press', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam);
  await createPoll(sam, chat.id, 'Dinner?', ['Sushi', 'Pizza']);
  const page = await openApp(sam, `/chats/${chat.id}`);

  await openMessageActions(page, 'Dinner?');
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByLabel('Delete this message?').getByRole('button', { name: 'Delete' }).click();

  await expect(findRow(page, 'Message deleted')).toBeVisible();
});

test('in a Friend Groups chat the host closes a poll with its reasoning', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor], { roomType: 'friends' });
  const question = randomUUID();
  await addModelRule({ marker: question, reply: 'Sam chose sushi, and Noor has not said.' });
  await createPoll(sam, chat.id, question, ['Sushi', 'Pizza']);
  const page = await openApp(sam, `/chats/${chat.id}`);
  await page.getByRole('radio', { name: 'Sushi' }).click();
  await expect(page.getByText('Waiting for Noor')).toBeVisible();

  await closePoll(page);

  await expect(page.getByText('Didn’t vote: Noor')).toBeVisible();
  await expect(findRow(page, 'Sam chose sushi, and Noor has not said.')).toBeVisible();
});

test('the winner of the host’s places opens Make plan', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam);
  await createPlace('Old Cellar', TALLINN);
  const placeId = await createPlace('Sea Gate', TALLINN);
  const dinner = { category: 'restaurant', local_start_time: getDinnerTime(), city: 'Tallinn' };
  await askHostWithRule(sam, chat.id, 'Ideas?', buildToolCallRule('', 'suggest_places', dinner));
  const page = await openApp(sam, `/chats/${chat.id}`);
  await page.getByRole('button', { name: 'Vote on these' }).click();
  await page.getByRole('radio', { name: 'Sea Gate' }).click();
  await expect(page.getByText('Everyone has voted')).toBeVisible();
  await closePoll(page);

  await page.getByRole('button', { name: 'Make plan: Sea Gate' }).click();

  await expect(page.getByRole('heading', { name: 'Make plan' })).toBeVisible();
  expect(page.url()).toContain(placeId);
});

test('Find a time offers shared slots once two members opt in', async ({ openApp }) => {
  const [sam, noor] = [
    await createUser('Sam', EVERY_EVENING),
    await createUser('Noor', EVERY_EVENING),
  ];
  const path = `/chats/${(await createChat(sam, [noor])).id}`;
  const [samPage, noorPage] = [await openApp(sam, path), await openApp(noor, path)];
  await openMenuEntry(samPage, 'Find a time');
  await samPage.getByRole('button', { name: 'Post' }).click();
  await samPage.getByRole('button', { name: 'Count me in' }).click();
  await expect(noorPage.getByText('1 person has joined')).toBeVisible();
  await expect(noorPage.getByRole('button', { name: /^Make plan for/ })).toHaveCount(0);

  await noorPage.getByRole('button', { name: 'Count me in' }).click();

  await expect(samPage.getByText('all 2 free')).toHaveCount(3);
});

test('the creator deletes a Find a time card with a long press', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam);
  await createTimeSearch(sam, chat.id);
  const page = await openApp(sam, `/chats/${chat.id}`);

  await openMessageActions(page, 'Nobody has joined yet');
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByLabel('Delete this message?').getByRole('button', { name: 'Delete' }).click();

  await expect(findRow(page, 'Message deleted')).toBeVisible();
});
