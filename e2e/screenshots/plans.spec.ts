import { randomUUID } from 'node:crypto';

import { captureScreen, createUser, expect, findChatId, signInDemoUser, test } from '../support';
import { createFriendship } from '../support/invites';
import {
  createPlace,
  createPlan,
  createPlanLinkPath,
  createWeeklyIdea,
  LYON_RESIDENT,
} from '../support/plans';

test('hub', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Sam'), '/plans');
  const nori = page.getByRole('group', { name: 'Nori' });
  await expect(nori).toBeVisible();
  await captureScreen(page, 'plans-picked');
  await nori.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByRole('dialog').getByText('Today')).toBeVisible();
  await captureScreen(page, 'plans-place-details');
  await page.getByRole('dialog').getByRole('button', { name: 'Make plan' }).click();
  await expect(page.getByRole('checkbox', { name: 'Noor' })).toBeVisible();
  await captureScreen(page, 'plans-make');
  await page.getByRole('button', { name: /change time/ }).click();
  await expect(page.getByText('Pick a time')).toBeVisible();
  await captureScreen(page, 'plans-time-picker');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /change date/ }).click();
  await expect(page.getByText('Pick a date', { exact: true })).toBeVisible();
  await captureScreen(page, 'plans-date-picker');
});

test('tabs and invitation', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Sam'), '/plans?tab=shows');
  await expect(page.getByText('Night Ferry Trio').first()).toBeVisible();
  await captureScreen(page, 'plans-shows');
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await expect(page.getByRole('group', { name: 'Walk with Noor' })).toBeVisible();
  await captureScreen(page, 'plans-weekly');
  await page.getByRole('tab', { name: 'Yours' }).click();
  await captureScreen(page, 'plans-yours');
  await page.getByText('Game night at Theo’s').filter({ visible: true }).click();
  await expect(page.getByText('Hosted by Theo')).toBeVisible();
  await captureScreen(page, 'plans-invitation');
});

test('up next and pinned plan', async ({ openApp }) => {
  const page = await openApp(await signInDemoUser('Sam'));
  await expect(page.getByText('Ramen night')).toBeVisible();
  await captureScreen(page, 'plans-up-next');
  await page.goto(`/chats/${await findChatId('Friday crew')}`);
  await expect(page.getByRole('group', { name: 'Pinned plan' })).toBeVisible();
  await captureScreen(page, 'plans-pinned');
});

test('empty states', async ({ openApp }) => {
  const page = await openApp(await createUser('Kit'), '/plans');
  await page.getByRole('textbox', { name: 'City' }).fill('Paris');
  await expect(page.getByText('Texas, United States')).toBeVisible();
  await captureScreen(page, 'plans-city');
  await page.getByText('Texas, United States').click();
  await expect(page.getByText('No places here yet')).toBeVisible();
  await captureScreen(page, 'plans-picked-empty');
  await page.getByRole('tab', { name: 'Weekly' }).click();
  await expect(page.getByText('Ideas arrive on Sunday')).toBeVisible();
  await captureScreen(page, 'plans-weekly-empty');
  await page.getByRole('tab', { name: 'Shows' }).click();
  await expect(page.getByText('No shows listed')).toBeVisible();
  await captureScreen(page, 'plans-shows-empty');
  await page.getByRole('tab', { name: 'Yours' }).click();
  await expect(page.getByText('No plans yet')).toBeVisible();
  await captureScreen(page, 'plans-yours-empty');
  await page.getByRole('button', { name: 'New plan' }).click();
  await captureScreen(page, 'plans-new');
});

test('loading and errors', async ({ openApp }) => {
  const page = await openApp(await createUser('Kit', LYON_RESIDENT));
  const isHubRequest = ({ pathname }: URL) =>
    /^\/api\/v1\/(places|shows|weekly-ideas|plans)$/.test(pathname);
  // A request that is never answered keeps the loading state on the screen.
  await page.route(isHubRequest, () => undefined);
  await page.goto('/plans');
  await expect(page.getByText('Near you')).toBeVisible();
  await captureScreen(page, 'plans-picked-loading');
  await page.route(isHubRequest, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'plans-picked-error');
  await page.getByRole('tab', { name: 'Shows' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'plans-shows-error');
  await page.goto(`/plans/${randomUUID()}`);
  await expect(page.getByText('This plan isn’t available')).toBeVisible();
  await captureScreen(page, 'plans-missing');
});

test('hosting', async ({ openApp }) => {
  const [kit, friend] = await Promise.all([
    createUser('Kit', LYON_RESIDENT),
    createUser('Maximiliana Wolfeschlegelsteinhausenberg'),
  ]);
  await createFriendship(kit, friend);
  const page = await openApp(kit, '/plans/host');
  await expect(page.getByRole('button', { name: 'Choose a place' })).toBeVisible();
  await captureScreen(page, 'plans-host');
  await page.getByRole('button', { name: 'Choose a place' }).click();
  await expect(page.getByText('Nori')).toBeVisible();
  await captureScreen(page, 'plans-venue');
  await page.getByText('Nori').click();
  await page.getByRole('button', { name: 'Draft the invite' }).click();
  await expect(page.getByText('Review your invite')).toBeVisible();
  await captureScreen(page, 'plans-host-review');
  await page.getByRole('button', { name: 'Make plan and get link' }).click();
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await captureScreen(page, 'plans-invite-people');
  await page.getByRole('checkbox', { name: /Maximiliana/ }).click();
  await page.getByRole('button', { name: 'Invite 1 person' }).click();
  await page.getByRole('checkbox', { name: 'Claim Drinks' }).click();
  await page.getByRole('checkbox', { name: 'Playlist', exact: true }).click();
  await captureScreen(page, 'plans-checklist');
});

test('match', async ({ openApp }) => {
  const [kit, noor] = await Promise.all([createUser('Kit', LYON_RESIDENT), createUser('Noor')]);
  await createFriendship(kit, noor);
  await createWeeklyIdea([kit, noor], await createPlace('Forno Sole', { lat: 47.32, lng: 5.04 }));
  const page = await openApp(kit, '/plans?tab=weekly');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await (await openApp(noor, '/plans?tab=weekly')).getByRole('radio', { name: 'Yes' }).click();
  await expect(
    page.getByRole('group', { name: 'A meal with Noor' }).getByText('It’s a match!'),
  ).toBeVisible();
  await captureScreen(page, 'plans-match');
});

test('long and right-to-left text, editing and cancellation', async ({ openApp }) => {
  const [kit, layla] = await Promise.all([createUser('Kit'), createUser('ليلى عبد الرحمن')]);
  await createFriendship(kit, layla);
  await createPlan(layla, {
    title: 'عشاء عيد الميلاد مع الأصدقاء',
    inviteText: 'أهلاً بكم! سنلتقي في الحديقة، ثم نذهب إلى العشاء.',
    inviteeIds: [kit.id],
  });
  const plan = await createPlan(kit, {
    title: 'Maximiliana Wolfeschlegelsteinhausenberg’s farewell dinner',
    inviteeIds: [layla.id],
  });
  const page = await openApp(kit, '/plans?tab=yours');
  await expect(page.getByRole('radio', { name: 'Yes' })).toBeVisible();
  await captureScreen(page, 'plans-yours-long-text');
  await page.getByText('عشاء عيد الميلاد مع الأصدقاء').filter({ visible: true }).click();
  await expect(page.getByText('Are you coming?')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'plans-invitation-offline');
  await page.context().setOffline(false);
  await page.goto(`/plans/${plan.id}/edit`);
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await captureScreen(page, 'plans-edit');
  await kit.api.post('/api/v1/plans/{plan_id}/cancel', { path: { plan_id: plan.id } });
  await page.goto(`/plans/${plan.id}`);
  await expect(page.getByText('Canceled')).toBeVisible();
  await captureScreen(page, 'plans-canceled');
});

test('link preview', async ({ openApp }) => {
  const kit = await createUser('Kit');
  const plan = await createPlan(kit, { title: 'Kit turns 30', occasion: 'birthday' });
  const page = await openApp(null, await createPlanLinkPath(kit, plan.id));
  await expect(page.getByText('Kit invites you')).toBeVisible();
  await captureScreen(page, 'plans-link');
});
