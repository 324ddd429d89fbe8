import { createChat, createUser, expect, sendMessage, test, WIDE_VIEWPORT } from './support';
import { getComposer } from './support/thread';

test('acceptance 1: a new General chat is listed and its thread is empty', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const page = await openApp(sam);

  await page.getByRole('button', { name: 'Start a chat' }).click();
  await page.getByRole('textbox', { name: 'Chat name' }).fill('Family');
  await page.getByRole('radio', { name: 'General' }).click();
  await page.getByRole('button', { name: 'Create chat' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getComposer(page)).toBeVisible();
  const chatId = new URL(page.url()).pathname.split('/')[2] ?? '';
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Family, General, No messages yet' }),
  ).toBeVisible();
  const { messages } = await sam.api.get('/api/v1/chats/{chat_id}/messages', {
    path: { chat_id: chatId },
  });
  expect(messages).toEqual([]);
});

test('the wide layout opens a chat beside the live list', async ({ openApp }) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const chat = await createChat(sam, [noor]);
  const page = await openApp(sam, '/', { viewport: WIDE_VIEWPORT });
  await expect(page.getByRole('button', { name: /^Friday crew/ })).toBeVisible();

  await sendMessage(noor, chat.id, 'Ramen?');
  await page.getByRole('button', { name: /1 unread message, Noor: Ramen\?/ }).click();

  await expect(getComposer(page)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Friday crew, General, Noor: Ramen?' }),
  ).toBeVisible();
});

test('a removed member loses the chat at once', async ({ openApp }) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const chat = await createChat(sam, [noor]);
  const ownerPage = await openApp(sam, `/chats/${chat.id}/settings`);
  const memberPage = await openApp(noor);
  await expect(memberPage.getByRole('button', { name: /^Friday crew/ })).toBeVisible();

  await ownerPage.getByRole('button', { name: 'Noor' }).click();
  await ownerPage.getByRole('button', { name: 'Remove from chat' }).click();
  await ownerPage.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(ownerPage.getByRole('heading', { name: '1 member' })).toBeVisible();
  await expect(memberPage.getByRole('heading', { name: 'Start a chat' })).toBeVisible();
});
