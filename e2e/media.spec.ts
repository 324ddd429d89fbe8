import { readFile } from 'node:fs/promises';

import { createChat, createUser, expect, runSql, sendMessage, test } from './support';
import {
  buildDocument,
  buildPhoto,
  FAKE_MICROPHONE_OPTIONS,
  getButton,
  pickFiles,
  pressSheetSend,
  stallUploads,
} from './support/media';
import { sendText } from './support/thread';

test.use({ launchOptions: FAKE_MICROPHONE_OPTIONS });

async function createConversation() {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const { id: chatId } = await createChat(sam, [noor]);
  return { sam, noor, chatId, path: `/chats/${chatId}` };
}

test('photos arrive compressed and in order, and open in the viewer', async ({ openApp }) => {
  const { sam, noor, path } = await createConversation();
  const samPage = await openApp(sam, path);
  await pickFiles(samPage, 'Photos', [buildPhoto('a.png', 3000, 200), buildPhoto('b.png', 300)]);
  await pressSheetSend(samPage);

  const noorPage = await openApp(noor, path);
  await expect(getButton(noorPage, 'Open photo')).toHaveCount(2);
  await getButton(noorPage, 'Open photo').first().click();

  const photo = noorPage.getByRole('img', { name: 'Photo' });
  await expect(photo).toHaveJSProperty('naturalWidth', 2048);
  await getButton(noorPage, 'Next').click();
  await expect(photo).toHaveJSProperty('naturalWidth', 300);
});

test('an upload survives a restart, and the file downloads unchanged', async ({ openApp }) => {
  const { sam, path } = await createConversation();
  const page = await openApp(sam, path);
  await stallUploads(page);
  await pickFiles(page, 'File', [buildDocument('page.html', '<h1>Hello</h1>')]);
  await pressSheetSend(page);
  await expect(page.getByRole('progressbar', { name: 'Uploading page.html' })).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(path);

  const download = page.waitForEvent('download');
  await getButton(page, 'Save page.html').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe('<h1>Hello</h1>');
});

test('a voice message is recorded and plays for another member', async ({ openApp }) => {
  const { sam, noor, path } = await createConversation();
  const samPage = await openApp(sam, path, { permissions: ['microphone'] });
  await getButton(samPage, 'Record a voice message').click();
  await expect(samPage.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await pressSheetSend(samPage);

  const noorPage = await openApp(noor, path);
  await getButton(noorPage, 'Play voice message').click();

  await expect(noorPage.getByRole('slider')).toHaveAttribute('aria-valuenow', /[1-9]/);
});

test('acceptance 6: a Free user with 2 images used gets the upgrade sheet and no image', async ({
  openApp,
}) => {
  const { sam, chatId, path } = await createConversation();
  await sendMessage(sam, chatId, '/image a fox');
  await sendMessage(sam, chatId, '/image an owl');
  const page = await openApp(sam, path);
  await expect(getButton(page, 'Open photo')).toHaveCount(2);

  await sendText(page, '/image a badger');

  await expect(page.getByText('You’ve used this month’s images')).toBeVisible();
  const images = await runSql("SELECT FROM messages WHERE chat_id = $1 AND kind = 'image'", [
    chatId,
  ]);
  expect(images).toHaveLength(2);
});
