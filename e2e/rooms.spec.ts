import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  addModelRule,
  createChat,
  createUser,
  expect,
  getModelRequests,
  sendMessage,
  test,
} from './support';
import { askHost } from './support/assistant';
import { findRow, getComposer, sendText } from './support/thread';

const HEATED_DRAFT = 'you always ruin everything';
const REWRITE = 'I’m frustrated. Can we find a plan that works?';

async function createRoom(roomType: 'coparenting' | 'parenting' | 'settle') {
  const [sam, alex] = [await createUser('Sam'), await createUser('Alex')];
  const { id } = await createChat(sam, [alex], { roomType });
  return { sam, alex, chatId: id, path: `/chats/${id}` };
}

async function submitSide(page: Page, statement: string): Promise<void> {
  const card = page.getByRole('group', { name: 'Case' });
  await card.getByRole('button', { name: 'Give your side' }).click();
  await page.getByRole('textbox', { name: 'What should the judge know?' }).fill(statement);
  await page.getByRole('button', { name: 'Submit my side' }).click();
  await expect(card.getByText(statement)).toBeVisible();
}

test('acceptance 9: a heated draft opens the rewrite sheet, and Send original sends it', async ({
  openApp,
}) => {
  const { sam, alex, path } = await createRoom('coparenting');
  const [samPage, alexPage] = [await openApp(sam, path), await openApp(alex, path)];

  await sendText(samPage, HEATED_DRAFT);
  await expect(samPage.getByRole('dialog')).toContainText(REWRITE);
  await expect(findRow(alexPage, HEATED_DRAFT)).toBeHidden();
  await samPage.getByRole('button', { name: 'Send original' }).click();

  await expect(findRow(alexPage, HEATED_DRAFT)).toBeVisible();
});

test('a heated draft written offline is held after reconnecting', async ({ openApp }) => {
  const { sam, path } = await createRoom('coparenting');
  const page = await openApp(sam, path);
  await expect(getComposer(page)).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, HEATED_DRAFT);

  await page.context().setOffline(false);

  await expect(page.getByRole('dialog')).toContainText(REWRITE);
});

test('the other parent exports the rewrite without the original draft', async ({ openApp }) => {
  const { sam, alex, chatId, path } = await createRoom('coparenting');
  await sendMessage(sam, chatId, REWRITE, { rewrittenFrom: HEATED_DRAFT });
  const page = await openApp(alex, `${path}/record`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as text file' }).click();

  const record = await readFile(await (await download).path(), 'utf8');
  expect(record).toContain(`Sam\n> ${REWRITE}`);
  expect(record).not.toContain(HEATED_DRAFT);
});

test('the judge rules only after both parties have given a side', async ({ openApp }) => {
  const { sam, alex, path } = await createRoom('settle');
  const question = `Whose turn is it? ${randomUUID()}`;
  await addModelRule({ marker: question, reply: 'Alex washes.' });
  const [samPage, alexPage] = [await openApp(sam, path), await openApp(alex, path)];
  await askHost(samPage, question);
  await submitSide(samPage, 'I cooked.');
  await askHost(samPage, 'Rule now');
  await expect(findRow(alexPage, 'Emcee will rule once it has heard Alex’s side')).toBeVisible();

  await submitSide(alexPage, 'With eleven pans.');
  await samPage.getByRole('button', { name: 'Ask for the ruling' }).first().click();

  await expect(findRow(alexPage, 'Alex washes.')).toBeVisible();
  expect(await getModelRequests(question)).toHaveLength(1);
});

test('a starter fills the composer and sends nothing', async ({ openApp }) => {
  const { sam, path } = await createRoom('parenting');
  const page = await openApp(sam, path);

  await page.getByRole('button', { name: 'Ideas for a picky eater' }).click();

  await expect(getComposer(page)).toHaveValue('Ideas for a picky eater');
  await expect(page.getByRole('heading', { name: 'Practical help, with sources' })).toBeVisible();
});
