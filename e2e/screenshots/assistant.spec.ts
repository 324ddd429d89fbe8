import { randomUUID } from 'node:crypto';

import {
  addModelRule,
  captureScreen,
  createChat,
  createUser,
  expect,
  findChatId,
  signInDemoUser,
  test,
} from '../support';
import {
  addUnreadMessages,
  askHostWithRule,
  buildToolCallRule,
  getDinnerTime,
} from '../support/assistant';
import { LONG_NAME } from '../support/names';

const MARKDOWN_REPLY = `## A calmer bedtime
1. Keep the **same short routine** every night
2. Turn screens off an hour before

> Walk her back calmly, with few words.

| Age | Sleep |
|---|---|
| 3 to 5 | 10 to 13 hours |

- Sources: [American Academy of Pediatrics](https://www.healthychildren.org) and \`NHS\``;

test('replies in each state', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor], { roomType: 'parenting', name: 'Bedtime help' });
  await askHostWithRule(noor, chat.id, 'Bedtime takes two hours. Ideas?', {
    reply: MARKDOWN_REPLY,
  });
  const page = await openApp(sam, `/chats/${chat.id}`);
  await expect(page.getByRole('button', { name: 'Copy reply' })).toBeVisible();
  await captureScreen(page, 'assistant-markdown');

  await askHostWithRule(sam, chat.id, 'She says she can’t breathe', { failure: 'http_error' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await askHostWithRule(noor, chat.id, 'Does this affect custody?', { delay_seconds: 10 });
  await expect(page.getByRole('progressbar', { name: 'Thinking…' })).toBeVisible();
  await captureScreen(page, 'assistant-failed-and-pending');
});

test('a streamed reply with a long name and Arabic text', async ({ openApp }) => {
  const [sam, member] = [await createUser('Sam'), await createUser(LONG_NAME)];
  const chat = await createChat(sam, [member]);
  const page = await openApp(sam, `/chats/${chat.id}`);
  await askHostWithRule(member, chat.id, 'أين نتعشى يوم الجمعة؟', {
    reply: 'اقتراحان **للجميع**:\n\n1. مطعم الرامن قرب المحطة\n2. بيتزا في الحي القديم',
  });
  await expect(page.getByRole('button', { name: 'Copy reply' })).toBeVisible();
  await askHostWithRule(sam, chat.id, 'In English?', {
    reply: 'Two ideas for everyone: ramen near the station. '.repeat(20),
    chunk_delay_seconds: 0.3,
  });
  await expect(page.getByText(/Two ideas for everyone/).last()).toBeVisible();
  await captureScreen(page, 'assistant-streaming');
});

test('action cards', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor]);
  const page = await openApp(sam, `/chats/${chat.id}`);
  const askForCard = async (text: string, tool: string, toolArguments: object, title: string) => {
    await askHostWithRule(
      sam,
      chat.id,
      text,
      buildToolCallRule('Here you go.', tool, toolArguments),
    );
    await expect(page.getByRole('group', { name: title })).toBeVisible();
  };
  const dinner = { category: 'restaurant', local_start_time: getDinnerTime() };

  await askForCard('Find us dinner', 'suggest_places', dinner, 'No places to suggest');
  await askForCard('In Lyon', 'suggest_places', { ...dinner, city: 'Lyon' }, 'Places in Lyon');
  await captureScreen(page, 'action-places');

  const poll = { question: 'Which movie?', options: ['Paddington', 'Alien', 'Amélie'] };
  await askForCard('Let’s play', 'suggest_game', { game_type: 'trivia' }, 'Trivia');
  await askForCard('Can we vote?', 'suggest_poll', poll, poll.question);
  await askForCard('Remember this', 'suggest_note', { text: 'Noor is vegetarian' }, 'vegetarian');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();
  await captureScreen(page, 'action-cards');

  await page.route('**/action-cards/*', (route) => route.fulfill({ status: 503 }));
  await askHostWithRule(sam, chat.id, 'When?', buildToolCallRule('', 'suggest_time_search', {}));
  await expect(page.getByText('This suggestion didn’t load.')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'action-error');
});

test('catch-up', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor Haddad')];
  const chat = await createChat(sam, [noor], { name: 'Lake weekend' });
  await addUnreadMessages(chat.id, noor, sam, 24);
  await addModelRule({
    marker: '"author": "Noor Haddad", "text": "Note 24"',
    reply: {
      summary: 'The group picked dates for the lake and split up the shopping.',
      decisions: [
        { text: 'The trip is on the last weekend of May.', message_number: 6 },
        { text: 'Everyone takes the 8:10 train.', message_number: 12 },
      ],
      requests: [{ text: 'Noor asked if you can bring the big tent.', message_number: 18 }],
    },
  });
  const page = await openApp(sam, `/chats/${chat.id}`);
  await expect(page.getByRole('button', { name: 'Catch me up' })).toBeVisible();
  await captureScreen(page, 'catch-up-banner');

  await page.getByRole('button', { name: 'Catch me up' }).click();
  await expect(page.getByText('Asked of you')).toBeVisible();
  await captureScreen(page, 'catch-up');
});

test('catch-up while it loads and when it fails', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor], { name: 'Lake weekend' });
  await addUnreadMessages(chat.id, noor, sam, 24);
  const page = await openApp(sam, `/chats/${chat.id}`);
  await page.route('**/catch-up', (route) =>
    route.fulfill({ status: 503, json: { code: 'catch_up_failed' } }),
  );
  await page.getByRole('button', { name: 'Catch me up' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'catch-up-error');

  await page.route('**/catch-up', () => undefined);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(page, 'catch-up-loading');
});

test('shared notes', async ({ openApp }) => {
  const sam = await signInDemoUser('Sam');
  const page = await openApp(sam, `/chats/${await findChatId('Friday crew')}/notes`);
  await expect(page.getByText('Noor is vegetarian')).toBeVisible();
  await captureScreen(page, 'notes');

  await page.getByRole('button', { name: 'Edit note: Noor is vegetarian' }).click();
  await captureScreen(page, 'notes-edit');

  await page.goto(`/chats/${await findChatId('Book swap')}/notes`);
  await expect(page.getByText('Nothing noted yet')).toBeVisible();
  await captureScreen(page, 'notes-empty');
});

test('shared notes while they load, when they fail and offline', async ({ openApp }) => {
  const member = await createUser(LONG_NAME);
  const chat = await createChat(member, [await createUser('Noor')]);
  await member.api.post('/api/v1/chats/{chat_id}/notes', {
    path: { chat_id: chat.id },
    body: { clientId: randomUUID(), text: 'نور نباتية ولا تأكل السمك أو البيض' },
  });
  const page = await openApp(member, '/');
  const notesRequests = '**/api/v1/chats/*/notes';
  await page.route(notesRequests, () => undefined);
  await page.goto(`/chats/${chat.id}/notes`);
  await expect(page.getByRole('heading', { name: 'Shared notes' })).toBeVisible();
  await captureScreen(page, 'notes-loading');

  await page.route(notesRequests, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'notes-error');

  await page.unroute(notesRequests);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/نور نباتية/)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'notes-offline');
});
