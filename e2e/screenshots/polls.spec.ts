import { addModelRule, captureScreen, createChat, createUser, expect, test } from '../support';
import { closePoll, createPoll, createTimeSearch, EVERY_EVENING } from '../support/polls';

test('a poll from its form to its result', async ({ openApp }) => {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor, await createUser('Theo')], { roomType: 'friends' });
  const question = 'What should we watch on Sunday?';
  const options = ['Paddington', 'Alien', 'Amélie'];
  await addModelRule({
    marker: question,
    reply: '**Paddington** it is: Sam and Noor both chose it. Theo, you haven’t said yet.',
  });
  const page = await openApp(sam, `/chats/${chat.id}/polls/new`);
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  for (const [index, option] of options.entries()) {
    await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(option);
  }
  await captureScreen(page, 'poll-new');

  const poll = await createPoll(noor, chat.id, question, options);
  await noor.api.put('/api/v1/chats/{chat_id}/polls/{poll_id}/votes', {
    path: { chat_id: chat.id, poll_id: poll.id },
    body: { optionIds: poll.options.slice(0, 1).map(({ id }) => id) },
  });
  await page.goto(`/chats/${chat.id}`);
  await page.getByRole('radio', { name: 'Paddington' }).click();
  await expect(page.getByText('Waiting for Theo')).toBeVisible();
  await captureScreen(page, 'poll-open');

  await closePoll(page);
  await expect(page.getByRole('button', { name: 'Copy reply' })).toBeVisible();
  await captureScreen(page, 'poll-closed');
});

test('long and right-to-left text', async ({ openApp }) => {
  const [sam, layla] = [await createUser('Sam'), await createUser('ليلى عبد الرحمن')];
  const friend = await createUser('Maximiliana Wolfeschlegelsteinhausenberg');
  const chat = await createChat(sam, [layla, friend]);
  const options = ['المطعم اللبناني في وسط المدينة', 'The place by the river with the long tables'];
  await createPoll(layla, chat.id, 'أين نتناول العشاء يوم الجمعة؟', options);
  const page = await openApp(sam, `/chats/${chat.id}`);
  await page.getByRole('radio', { name: 'The place by the river' }).click();
  await captureScreen(page, 'poll-long-text');
});

test('find a time', async ({ openApp }) => {
  const sam = await createUser('Sam', EVERY_EVENING);
  const noor = await createUser('Noor', EVERY_EVENING);
  const chat = await createChat(sam, [noor]);
  const search = await createTimeSearch(noor, chat.id);
  await noor.api.put('/api/v1/chats/{chat_id}/time-searches/{search_id}/participation', {
    path: { chat_id: chat.id, search_id: search.id },
    body: { isParticipating: true },
  });
  const page = await openApp(sam, `/chats/${chat.id}`);
  await expect(page.getByText('1 person has joined')).toBeVisible();
  await captureScreen(page, 'time-search-waiting');

  await page.getByRole('button', { name: 'Count me in' }).click();
  await expect(page.getByRole('button', { name: 'Vote on these' })).toBeVisible();
  await captureScreen(page, 'time-search-slots');
});
