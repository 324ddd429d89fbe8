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
import { getInviteLink, requestToJoin } from '../support/invites';
import { ARABIC_NAME, LONG_NAME } from '../support/names';

test('chats list', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser());
  const row = page.getByRole('button', { name: /^Friday crew, Friend Groups/ });
  await expect(row).toBeVisible();
  await captureScreen(page, 'chats');

  await row.click({ delay: 700 });
  await expect(page.getByRole('button', { name: 'Chat settings' })).toBeVisible();
  await captureScreen(page, 'chats-menu');
});

test('empty list and new chat', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await expect(page.getByRole('button', { name: 'Start a chat' })).toBeVisible();
  await captureScreen(page, 'chats-empty');

  await page.getByRole('button', { name: 'Start a chat' }).click();
  await page.getByRole('radio', { name: 'Settle It' }).click();
  await captureScreen(page, 'chats-new');
});

test('chat settings', async ({ openApp }) => {
  const chatId = await findChatId('Book swap');
  const page = await openApp(await signInDemoUser(), `/chats/${chatId}/settings`);
  await expect(page.getByRole('button', { name: 'Let Theo in' })).toBeVisible();
  await captureScreen(page, 'chats-settings');

  await page.getByRole('button', { name: 'Room type' }).click();
  await captureScreen(page, 'chats-settings-room-type');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Noor', exact: true }).click();
  await captureScreen(page, 'chats-settings-member');

  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await captureScreen(page, 'report');
});

test('chats list that fails to load', async ({ openApp }) => {
  // The app must not start, and cache the list, before the route is in place.
  const page = await openApp(await createUser(), 'about:blank');
  await page.route('**/api/v1/chats', (route) => route.fulfill({ status: 500 }));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'chats-error');
});

test('chats list that is loading', async ({ openApp }) => {
  const page = await openApp(await createUser(), 'about:blank');
  await page.route('**/api/v1/chats', () => undefined);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'New chat' })).toBeVisible();
  await captureScreen(page, 'chats-loading');
});

test('long and Arabic names, offline', async ({ openApp }) => {
  const owner = await createUser(LONG_NAME);
  const member = await createUser(ARABIC_NAME);
  const name = 'Grandma Wilhelmina’s ninetieth birthday surprise committee';
  const chat = await createChat(owner, [member], { name, visibility: 'private' });
  const arabicChat = await createChat(member, [owner], { name: 'عشاء يوم الجمعة' });
  await sendMessage(member, arabicChat.id, 'هل نلتقي الساعة الثامنة؟');
  await requestToJoin(await createUser(LONG_NAME), (await getInviteLink(owner, chat.id)).code);
  const page = await openApp(owner, `/chats/${chat.id}/settings`);
  await page.getByRole('button', { name: `Let ${LONG_NAME} in` }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'chats-settings-long-names');
  await page.getByRole('button', { name: 'Delete chat' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'chats-settings-end');

  await page.goto('/');
  await expect(page.getByText('عشاء يوم الجمعة')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'chats-offline');
});
