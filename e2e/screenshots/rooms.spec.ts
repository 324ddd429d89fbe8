import {
  addModelRule,
  captureScreen,
  createChat,
  createUser,
  expect,
  sendMessage,
  test,
  type TestUser,
} from '../support';
import { askHostWithRule } from '../support/assistant';
import { sendText } from '../support/thread';

const ROOM_TYPES = [
  'general',
  'friends',
  'settle',
  'relationships',
  'coparenting',
  'parenting',
] as const;

async function openCaseWithSide(party: TestUser, chatId: string, question: string, side: string) {
  await sendMessage(party, chatId, question, { asksAssistant: true });
  const { case: dispute } = await party.api.get('/api/v1/chats/{chat_id}/open-case', {
    path: { chat_id: chatId },
  });
  await party.api.put('/api/v1/chats/{chat_id}/cases/{case_id}/side', {
    path: { chat_id: chatId, case_id: dispute?.id ?? '' },
    body: { statement: side },
  });
}

test('empty rooms', async ({ openApp }) => {
  const [sam, alex] = [await createUser('Sam'), await createUser('Alex')];
  const page = await openApp(sam, '/');
  for (const roomType of ROOM_TYPES) {
    const chat = await createChat(sam, [alex], { roomType });
    await page.goto(`/chats/${chat.id}`);
    await expect(page.getByText('Try asking')).toBeVisible();
    await captureScreen(page, `room-empty-${roomType}`);
  }
});

test('a case from the question to the ruling', async ({ openApp }) => {
  const [sam, theo] = [await createUser('Sam'), await createUser('Theo')];
  const chat = await createChat(sam, [theo], { roomType: 'settle', name: 'Who does the dishes' });
  await openCaseWithSide(
    theo,
    chat.id,
    'Does the cook ever wash up?',
    'Sam used eleven pans for an omelette. There has to be a limit.',
  );
  const page = await openApp(sam, `/chats/${chat.id}`);
  await expect(page.getByText('Waiting for your side')).toBeVisible();
  await captureScreen(page, 'case-collecting');

  await page.getByRole('button', { name: 'Give your side' }).first().click();
  await page.getByLabel('What should the judge know?').fill('Whoever cooks doesn’t wash up.');
  await captureScreen(page, 'case-side');

  await page.getByRole('button', { name: 'Submit my side' }).click();
  await expect(page.getByText('Case · All sides in')).toBeVisible();
  await captureScreen(page, 'case-ready');

  await askHostWithRule(sam, chat.id, 'Your ruling, please.', {
    reply:
      '**Theo** says the rule needs a limit. **Sam** says cooking has always earned the night off.' +
      '\n\n## Ruling\nThe rule stands, up to four pans. The cook washes the rest.',
  });
  await expect(page.getByRole('button', { name: 'Copy reply' })).toBeVisible();
  await captureScreen(page, 'case-ruled');
});

test('a case with a long name and Arabic text', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const member = await createUser('Maximiliana Featherstonehaugh-Vanderbilt');
  const chat = await createChat(sam, [member, await createUser('نور')], { roomType: 'settle' });
  await openCaseWithSide(
    member,
    chat.id,
    'من يغسل الصحون الليلة؟',
    'طبخت ثلاث مرات هذا الأسبوع، والآن دور غيري.',
  );
  const page = await openApp(sam, `/chats/${chat.id}`);
  await expect(page.getByText('Waiting for your side')).toBeVisible();
  await captureScreen(page, 'case-long-name');

  await page.getByRole('button', { name: /^Report .*side$/ }).click();
  await expect(page.getByRole('heading', { name: 'Report this side' })).toBeVisible();
  await captureScreen(page, 'case-report');
});

test('a heated draft without a usable rewrite', async ({ openApp }) => {
  const [sam, alex] = [await createUser('Sam'), await createUser('Alex')];
  const chat = await createChat(sam, [alex], { roomType: 'coparenting', name: 'Mia’s schedule' });
  const draft = 'You never pay the 45 you owe.';
  await addModelRule({ marker: draft, reply: { score: 0.8, rewrite: '' } });
  const page = await openApp(sam, `/chats/${chat.id}`);
  await sendText(page, draft);
  await expect(page.getByText('This may read as heated')).toBeVisible();
  await captureScreen(page, 'heat-check-no-rewrite');
});

test('the heat check and the record', async ({ openApp }) => {
  const [sam, alex] = [await createUser('Sam'), await createUser('Alex')];
  const chat = await createChat(sam, [alex], { roomType: 'coparenting', name: 'Mia’s schedule' });
  const draft = 'You always do this. No, I won’t swap Thursday.';
  const rewrite = 'Late changes are hard for me to plan around, and I can’t swap Thursday.';
  await addModelRule({ marker: draft, reply: { score: 0.8, rewrite } });
  await sendMessage(alex, chat.id, 'Can we swap Thursday? Something came up.');
  const page = await openApp(sam, `/chats/${chat.id}`);
  await sendText(page, draft);
  await expect(page.getByText(rewrite)).toBeVisible();
  await captureScreen(page, 'heat-check');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen(page, 'heat-check-edit');

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'heat-check-held');

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Reworded · see your original')).toBeVisible();
  await captureScreen(page, 'heat-check-sent');

  await page.getByText('Reworded · see your original').click();
  await captureScreen(page, 'heat-check-original');

  await page.goto(`/chats/${chat.id}/record`);
  await expect(page.getByText('Nothing can be altered')).toBeVisible();
  await captureScreen(page, 'record-export');
});
