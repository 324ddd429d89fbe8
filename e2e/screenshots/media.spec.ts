import {
  captureScreen,
  createChat,
  createUser,
  expect,
  findChatId,
  sendMessage,
  signInDemoUser,
  test,
} from '../support';
import {
  buildDocument,
  buildPhoto,
  chooseAttachAction,
  FAKE_MICROPHONE_OPTIONS,
  getButton,
  pickFiles,
  pressSheetSend,
  stallUploads,
} from '../support/media';

test.use({ launchOptions: FAKE_MICROPHONE_OPTIONS });

async function createOwnChat() {
  const sam = await createUser('Sam');
  const { id: chatId } = await createChat(sam, [await createUser('Noor')]);
  return { sam, chatId, path: `/chats/${chatId}` };
}

test('attachments and the viewer', async ({ openApp }) => {
  const path = `/chats/${await findChatId('Sunday hike')}`;
  const page = await openApp(await signInDemoUser('Sam'), path);
  await getButton(page, 'Play voice message').click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /[3-9]/);
  await getButton(page, 'Pause voice message').click();
  await captureScreen(page, 'media-thread');

  await getButton(page, 'Open photo').last().click();
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1500);
  await captureScreen(page, 'media-viewer');
  await page.mouse.dblclick(250, 380);
  await expect(getButton(page, 'Zoom out')).toBeVisible();
  await captureScreen(page, 'media-viewer-zoomed');

  await getButton(page, 'Previous').click();
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await captureScreen(page, 'media-viewer-video');
});

test('attachments that fail to load', async ({ openApp }) => {
  const { sam, path } = await createOwnChat();
  const page = await openApp(sam, path);
  const fileName = 'عقد إيجار الشقة الجديدة مع جميع الملحقات والتواقيع 2027.pdf';
  await pickFiles(page, 'File', [buildDocument(fileName, '%PDF-1.7')]);
  await pressSheetSend(page);
  await pickFiles(page, 'Photos', [buildPhoto('portrait.png', 400, 600)]);
  await captureScreen(page, 'media-review-photo');
  await pressSheetSend(page);
  await expect(getButton(page, 'Open photo')).toBeVisible();

  await page.route('**/attachments/*/links', (route) => route.fulfill({ status: 503 }));
  await getButton(page, 'Open photo').click();
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'media-viewer-error');

  await page.goto(path);
  await expect(getButton(page, 'Couldn’t load. Tap to retry')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'media-thread-error');
});

test('picking and uploading', async ({ openApp }) => {
  const { sam, path } = await createOwnChat();
  const page = await openApp(sam, path);
  await getButton(page, 'Add to message').click();
  await captureScreen(page, 'media-menu');
  await page.keyboard.press('Escape');

  const brokenPhoto = buildPhoto('Broken.png').buffer.subarray(0, 200);
  await pickFiles(page, 'File', [buildDocument('Broken.png', brokenPhoto)]);
  await captureScreen(page, 'media-review-file');
  await pressSheetSend(page);
  await expect(page.getByText(/Not sent/)).toBeVisible();

  await stallUploads(page);
  await pickFiles(page, 'Photos', [buildPhoto('a.png'), buildPhoto('b.png', 800, 400, 120, 200)]);
  await page.getByRole('textbox', { name: 'Add a caption' }).fill('From this morning');
  await captureScreen(page, 'media-review');
  await pressSheetSend(page);
  await expect(getButton(page, 'Cancel upload')).toHaveCount(2);
  await captureScreen(page, 'media-uploading');
});

test('recording', async ({ openApp }) => {
  const { sam, path } = await createOwnChat();
  const page = await openApp(sam, path, { permissions: ['microphone'] });
  await getButton(page, 'Record a voice message').click();
  await expect(page.getByRole('timer')).toHaveText(/0:0[3-9]/);
  await captureScreen(page, 'media-recorder');
  await pressSheetSend(page);
  await expect(getButton(page, 'Play voice message')).toBeVisible();
  await captureScreen(page, 'media-voice-sent');
});

test('denied microphone', async ({ openApp }) => {
  const { sam, path } = await createOwnChat();
  const page = await openApp(sam, path, { permissions: [] });
  // The fake microphone accepts every prompt.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await getButton(page, 'Record a voice message').click();
  await expect(getButton(page, 'Type instead')).toBeVisible();
  await captureScreen(page, 'media-microphone-denied');
});

test('dictation', async ({ openApp }) => {
  const { sam, path } = await createOwnChat();
  const page = await openApp(sam, path);
  // Chromium's recognizer needs the internet. This one listens and hears nothing.
  await page.evaluate('SpeechRecognition.prototype.start = () => {}');
  await chooseAttachAction(page, 'Dictate');
  await expect(page.getByText('Listening…')).toBeVisible();
  await captureScreen(page, 'media-dictation');
});

test('generated images', async ({ openApp }) => {
  const { sam, chatId, path } = await createOwnChat();
  await sendMessage(sam, chatId, '/image a broken telescope');
  const page = await openApp(sam, path);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await chooseAttachAction(page, 'Create image');
  await page
    .getByRole('textbox', { name: 'Describe the image' })
    .fill('A slow sunset over the hills');
  await captureScreen(page, 'media-image-prompt');
  await getButton(page, 'Create').click();
  await expect(page.getByText('Drawing…')).toBeVisible();
  await captureScreen(page, 'media-image-pending');
  await expect(getButton(page, 'Open photo')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'media-image');
});
