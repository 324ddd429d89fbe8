import { randomUUID } from 'node:crypto';

import {
  addModelRule,
  createChat,
  createUser,
  expect,
  getModelRequests,
  sendMessage,
  test,
} from './support';
import { addUnreadMessages, askHost, exhaustReplyQuota } from './support/assistant';
import { findRow } from './support/thread';

test('acceptance 2: the host names the member who spoke first, for everyone', async ({
  openApp,
}) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor]);
  const firstText = `Morning! ${randomUUID()}`;
  await sendMessage(noor, chat.id, firstText);
  const samPage = await openApp(sam, `/chats/${chat.id}`);
  const noorPage = await openApp(noor, `/chats/${chat.id}`);

  await askHost(samPage, 'who spoke first?');

  await expect(findRow(samPage, 'Noor spoke first.')).toContainText('asked by you');
  await expect(findRow(noorPage, 'Noor spoke first.')).toContainText('asked by Sam');
  const [request] = await getModelRequests(firstText);
  expect(JSON.parse(request?.messages.at(-1)?.content ?? '').messages).toEqual([
    { author: 'Noor', text: firstText },
    { author: 'Sam', text: 'who spoke first?' },
  ]);
});

test('a reply is visible while it streams', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor]);
  const marker = randomUUID();
  await addModelRule({ marker, reply: `Once ${'upon '.repeat(60)}`, chunk_delay_seconds: 0.1 });
  const page = await openApp(noor, `/chats/${chat.id}`);
  await expect(page.getByRole('heading', { name: 'Say hello' })).toBeVisible();

  await sendMessage(sam, chat.id, marker, { asksAssistant: true });

  await expect(page.getByText(/^Once upon/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Copy reply' })).toBeHidden();
});

test('a cut stream offers Retry, which completes the reply', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam);
  const marker = randomUUID();
  await addModelRule({ marker, reply: 'Back again.' });
  await addModelRule({ marker, failure: 'cut_stream', max_uses: 1 });
  const page = await openApp(sam, `/chats/${chat.id}`);
  await askHost(page, marker);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(findRow(page, 'Back again.')).toBeVisible();
});

test('past the daily quota the upgrade sheet opens and the model is not called', async ({
  openApp,
}) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam);
  const marker = randomUUID();
  await exhaustReplyQuota(sam);
  const page = await openApp(sam, `/chats/${chat.id}`);

  await askHost(page, marker);

  await expect(page.getByRole('dialog')).toContainText('AI replies');
  expect(await getModelRequests(marker)).toEqual([]);
});

test('Catch me up links to the message behind a decision', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor]);
  const marker = randomUUID();
  await addUnreadMessages(chat.id, noor, sam, 40);
  await sendMessage(noor, chat.id, marker);
  const decisions = [{ text: 'Dinner is on Friday.', message_number: 39 }];
  await addModelRule({ marker, reply: { summary: 'Plans.', decisions, requests: [] } });
  const page = await openApp(sam, `/chats/${chat.id}`);

  await page.getByRole('button', { name: 'Catch me up' }).click();
  await page.getByRole('button', { name: 'Dinner is on Friday.' }).click();

  await expect(findRow(page, 'Note 39')).toBeInViewport();
});

test('a note that a member adds reaches the next prompt', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam);
  const note = `Noor is vegetarian ${randomUUID()}`;
  const page = await openApp(sam, `/chats/${chat.id}`);
  await page.getByRole('button', { name: 'Chat menu' }).click();
  await page.getByRole('button', { name: 'Shared notes' }).click();

  await page.getByRole('textbox', { name: 'New note' }).fill(note);
  await page.getByRole('button', { name: 'Add note' }).click();
  await expect(page.getByRole('button', { name: `Edit note: ${note}` })).toBeVisible();
  await sendMessage(sam, chat.id, 'Dinner ideas?', { asksAssistant: true });

  await expect.poll(() => getModelRequests(note)).toHaveLength(1);
});
