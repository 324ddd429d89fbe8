import { captureScreen, createChat, createUser, expect, runSql, test } from '../support';
import { openWithLegalLinks } from '../support/legalLinks';
import { sendText } from '../support/thread';

test('plans', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), 'about:blank');
  await openWithLegalLinks(page, '/account/plan');
  await expect(page.getByText('50 images a month')).toBeVisible();
  await captureScreen(page, 'upgrade');
});

test('plans of a subscriber', async ({ openApp }) => {
  const sam = await createUser('Sam', { tier: 'plus' });
  await runSql(
    `INSERT INTO subscriptions (store, subscription_id, user_id, tier, expires_at, purchased_at, reported_at, is_replaced)
     VALUES ('appStore', gen_random_uuid(), $1, 'plus', now() + interval '20 days', now(), now(), false)`,
    [sam.id],
  );
  const page = await openApp(sam, '/account/plan');
  await expect(page.getByText('50 images a month')).toBeVisible();
  await captureScreen(page, 'upgrade-subscribed');
});

test('upgrade sheet', async ({ openApp }) => {
  const sam = await createUser('Sam');
  await runSql(
    `INSERT INTO usages (user_id, quota, period_start, used_count)
     VALUES ($1, 'aiReplies', (now() AT TIME ZONE 'UTC')::date, 30)`,
    [sam.id],
  );
  const page = await openApp(sam, `/chats/${(await createChat(sam, [])).id}`);
  await page.getByRole('checkbox', { name: 'Ask AI' }).click();
  await sendText(page, 'Where should we eat?');
  await expect(page.getByText('50 images a month')).toBeVisible();
  await captureScreen(page, 'upgrade-sheet');
});
