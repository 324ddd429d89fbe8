import {
  addModelRule,
  captureScreen,
  createChat,
  createUser,
  emitEvent,
  expect,
  findChatId,
  runSql,
  sendMessage,
  signInDemoUser,
  test,
} from '../support';
import { findRow, getComposer, openMessageActions, sendText } from '../support/thread';

const LONG_TEXT = 'The train leaves at 8:12 and we change in Grenoble, so bring breakfast. '.repeat(
  14,
);

async function createConversation() {
  const [sam, noor, theo] = await Promise.all([
    createUser('Sam'),
    createUser('Noor'),
    createUser('Theodora Wolfeschlegelstein-Bergerdorff'),
  ]);
  const { id: chatId } = await createChat(sam, [noor, theo]);
  const question = await sendMessage(noor, chatId, 'Can we do something after?');
  await sendMessage(noor, chatId, 'This looks fun: https://games.example/friday');
  await sendMessage(theo, chatId, 'مرحبا، أنا قادم الليلة');
  const reply = await sendMessage(sam, chatId, '@Noor I’m in, if it’s indoors', {
    replyToId: question.id,
  });
  await sendMessage(theo, chatId, '🥶');
  await noor.api.put('/api/v1/chats/{chat_id}/messages/{message_id}/reactions', {
    path: { chat_id: chatId, message_id: reply.id },
    body: { emoji: '🙌' },
  });
  return { sam, noor, chatId, path: `/chats/${chatId}` };
}

test('thread', async ({ openApp }) => {
  const page = await openApp(
    await signInDemoUser('Noor'),
    `/chats/${await findChatId('Friday crew')}`,
  );
  await expect(getComposer(page)).toBeVisible();
  await captureScreen(page, 'thread');

  await page.getByRole('button', { name: 'Chat menu' }).click();
  await captureScreen(page, 'thread-menu');
});

test('thread: replying, mentioning and message actions', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createConversation();
  const page = await openApp(sam, path);
  await expect(findRow(page, '🥶')).toBeVisible();
  await emitEvent(noor, 'typing:start', { chatId });
  await captureScreen(page, 'thread-conversation');

  await openMessageActions(page, '@Noor I’m in, if it’s indoors');
  await captureScreen(page, 'thread-message-actions');

  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Ask AI' }).click();
  await captureScreen(page, 'thread-ask-ai');

  await getComposer(page).fill('What do you think, @');
  await captureScreen(page, 'thread-composer');
});

test('thread: long, failed and offline messages', async ({ openApp }) => {
  const { sam, noor, chatId, path } = await createConversation();
  await sendMessage(noor, chatId, LONG_TEXT);
  const page = await openApp(sam, path);
  // The server refuses a reply to a message that it does not have.
  await openMessageActions(page, '🥶');
  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await runSql('DELETE FROM messages WHERE chat_id = $1 AND text = $2', [chatId, '🥶']);
  await sendText(page, 'Bring a scarf');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'On my way');
  await captureScreen(page, 'thread-offline');
});

test('thread: read-only and unavailable', async ({ openApp }) => {
  const [sam, alex] = await Promise.all([createUser('Sam'), createUser('Alex')]);
  const record = await createChat(alex, [sam], { name: 'Mia’s schedule', roomType: 'coparenting' });
  const chat = await createChat(alex, [sam]);
  await sendMessage(alex, record.id, 'Can you do Thursday’s pickup?');
  await sendMessage(sam, record.id, 'Thursday at 5 works');
  const page = await openApp(sam, `/chats/${record.id}`);
  await expect(getComposer(page)).toBeVisible();
  for (const { id } of [record, chat]) {
    await alex.api.delete('/api/v1/chats/{chat_id}', { path: { chat_id: id } });
  }
  await expect(page.getByText('Read-only record')).toBeVisible();
  await captureScreen(page, 'thread-read-only');

  await page.goto(`/chats/${chat.id}`);
  await expect(page.getByText('This chat isn’t available')).toBeVisible();
  await captureScreen(page, 'thread-unavailable');
});

test('thread: loading and not loaded', async ({ openApp }) => {
  const { sam, chatId, path } = await createConversation();
  const page = await openApp(sam, 'about:blank');
  const messagesUrl = `**/api/v1/chats/${chatId}/messages*`;
  await page.route(messagesUrl, () => undefined);
  await page.goto(path);
  await expect(page.getByRole('button', { name: 'Chat menu' })).toBeVisible();
  await captureScreen(page, 'thread-loading');

  await page.route(messagesUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'thread-error');
});

test('thread: waiting for a reply', async ({ openApp }) => {
  await addModelRule({ marker: 'somewhere indoors', delay_seconds: 30 });
  const { sam, path } = await createConversation();
  const page = await openApp(sam, path);
  await sendText(page, '@Emcee find somewhere indoors');
  await expect(page.getByRole('progressbar', { name: 'Thinking…' })).toBeVisible();
  await captureScreen(page, 'thread-awaiting-reply');
});

test('search', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Sam'), '/search');
  await expect(page.getByText('Find a message')).toBeVisible();
  await captureScreen(page, 'search');

  await page.getByRole('textbox', { name: 'Search messages' }).fill('the');
  await expect(page.getByRole('button', { name: /Friday crew/ }).first()).toBeVisible();
  await captureScreen(page, 'search-results');

  await page.getByRole('textbox', { name: 'Search messages' }).fill('xylophone');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'search-empty');
});
