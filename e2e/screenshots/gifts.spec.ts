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

test('ideas, wishlists and splits', async ({ openApp }) => {
  const path = `/chats/${await findChatId('Friday crew')}/gifts`;
  const page = await openApp(await signInDemoUser('Sam'), path);
  await expect(page.getByText('Film camera')).toBeVisible();
  await captureScreen(page, 'gifts-ideas');
  await page.getByRole('tab', { name: 'Wishlists' }).click();
  await captureScreen(page, 'gifts-wishlists');
  await page.getByText('Watercolor travel set').click();
  await captureScreen(page, 'gifts-actions');
  await page.getByRole('button', { name: 'Split the cost' }).click();
  await expect(page.getByText('Who chips in?')).toBeVisible();
  await captureScreen(page, 'gifts-split-form');
});

test('suggestions', async ({ openApp }) => {
  const gifts = [
    { title: 'Cotton sketchbook', reason: 'It goes with her watercolors.', estimated_price: 28 },
    { title: 'Salsa workshop', reason: 'A step up from a night of dancing.', estimated_price: 45 },
    { title: 'Pastry tasting box', reason: 'Good for a sweet tooth.', estimated_price: 32.5 },
  ];
  await addModelRule({ marker: 'Painting and pastries', reply: { gifts } });
  const path = `/chats/${await findChatId('Friday crew')}/gifts/suggestions`;
  const page = await openApp(await signInDemoUser('Sam'), path);
  await page.getByRole('radio', { name: 'Ines' }).click();
  await page.getByRole('textbox', { name: 'Budget' }).fill('50');
  await page.getByRole('textbox', { name: 'What do they like?' }).fill('Painting and pastries');
  await captureScreen(page, 'gifts-suggestions-form');
  await page.getByRole('button', { name: 'Suggest gifts' }).click();
  await expect(page.getByText('Salsa workshop')).toBeVisible();
  await captureScreen(page, 'gifts-suggestions');
});

test('empty state and form errors', async ({ openApp }) => {
  const [kit, noor] = await Promise.all([createUser('Kit'), createUser('Noor')]);
  const chat = await createChat(kit, [noor], { name: 'Roommates', roomType: 'friends' });
  const page = await openApp(kit, `/chats/${chat.id}/gifts`);
  await expect(page.getByText('Plan a surprise')).toBeVisible();
  await captureScreen(page, 'gifts-empty');
  await page.getByRole('button', { name: 'Add an idea' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('1.234');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'gifts-form-errors');
  await page.getByRole('button', { name: /^Currency/ }).click();
  await captureScreen(page, 'gifts-currency');
});

test('difference after a change', async ({ openApp }) => {
  const [kit, layla, friend] = await Promise.all([
    createUser('Kit'),
    createUser('ليلى عبد الرحمن'),
    createUser('Maximiliana Wolfeschlegelsteinhausenberg'),
  ]);
  const chat = await createChat(kit, [layla, friend], { name: 'Roommates', roomType: 'friends' });
  await kit.api.post('/api/v1/chats/{chat_id}/gifts/splits', {
    path: { chat_id: chat.id },
    body: {
      clientId: randomUUID(),
      recipientId: null,
      title: 'Espresso machine for our neighbor’s retirement',
      total: 120000,
      currencyCode: 'CHF',
      collectorId: kit.id,
      payerIds: [kit.id, layla.id, friend.id],
    },
  });
  const page = await openApp(kit, `/chats/${chat.id}/gifts?tab=splits`);
  await page.getByRole('checkbox', { name: 'You' }).click();
  await page.getByRole('checkbox', { name: 'Maximiliana' }).click();
  await page.getByRole('checkbox', { name: 'ليلى' }).click();
  await expect(page.getByText('Settled')).toBeVisible();
  await captureScreen(page, 'gifts-settled');
  await page.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Total' }).fill('1350');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /more paid/ })).toBeVisible();
  await captureScreen(page, 'gifts-difference');
  await page.context().setOffline(true);
  await captureScreen(page, 'gifts-offline');
});

test('loading and error', async ({ openApp }) => {
  const kit = await createUser('Kit');
  const chat = await createChat(kit, [], { name: 'Roommates', roomType: 'friends' });
  const page = await openApp(kit);
  // A request that is never answered keeps the loading state on the screen.
  await page.route('**/api/v1/chats/*/gifts', () => undefined);
  await page.goto(`/chats/${chat.id}/gifts`);
  await expect(page.getByRole('tab', { name: 'Ideas' })).toBeVisible();
  await captureScreen(page, 'gifts-loading');
  await page.route('**/api/v1/chats/*/gifts', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'gifts-error');
});
