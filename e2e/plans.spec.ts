import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { addModelRule, createChat, createUser, expect, test } from './support';
import { createFriendship } from './support/invites';
import {
  createPlace,
  createPlan,
  createPlanLinkPath,
  createWeeklyIdea,
  LYON_RESIDENT,
} from './support/plans';

const ANNECY = { lat: 45.9, lng: 6.13 };
const DIJON = { lat: 47.32, lng: 5.04 };

async function chooseTypedVenue(page: Page, name: string) {
  await page.getByRole('button', { name: 'Choose a place' }).click();
  await page.getByRole('textbox', { name: 'Search or type a place' }).fill(name);
  await page.getByRole('button', { name: `Use “${name}”` }).click();
}

test('acceptance 7: one Yes opens a chat with the place, address, website, phone and time pinned', async ({
  openApp,
}) => {
  const [sam, noor, theo] = await Promise.all([
    createUser('Sam', { ...ANNECY, home_city: 'Annecy' }),
    createUser('Noor'),
    createUser('Theo'),
  ]);
  await createFriendship(sam, noor);
  await createFriendship(sam, theo);
  await createPlace('Nori', ANNECY);
  const samPage = await openApp(sam, '/plans');
  const noorPage = await openApp(noor, '/plans?tab=yours');

  await samPage.getByRole('button', { name: 'Make plan' }).first().click();
  await samPage.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();
  await samPage.getByRole('checkbox', { name: 'Noor' }).click();
  await samPage.getByRole('checkbox', { name: 'Theo' }).click();
  await samPage.getByRole('button', { name: 'Invite 2 people' }).click();
  await noorPage.getByRole('radio', { name: 'Yes' }).click();

  const pinnedPlan = noorPage.getByRole('group', { name: 'Pinned plan' });
  await expect(pinnedPlan).toContainText(/Nori · \w{3},? (19:00|7:00\sPM)/);
  await expect(pinnedPlan).toContainText('12 Rue des Tables');
  await expect(pinnedPlan.getByRole('link')).toHaveText(['nori.example', '04 65 71 00 12']);
  await expect(samPage.getByRole('button', { name: 'Open chat' })).toBeVisible();
});

test('acceptance 8: a friend’s screen shows nothing of Not this week', async ({ openApp }) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  await createFriendship(sam, noor);
  await createWeeklyIdea([sam, noor], await createPlace('Nori', DIJON));
  const samPage = await openApp(sam, '/plans?tab=weekly');
  const noorPage = await openApp(noor, '/plans?tab=weekly');
  const noorIdea = noorPage.getByRole('group', { name: 'A meal with Sam' });
  const screenBefore = await noorIdea.ariaSnapshot();
  const responseBefore = await noor.api.get('/api/v1/weekly-ideas');

  await samPage.getByRole('radio', { name: 'Not this week' }).click();
  await expect(samPage.getByText('Noor won’t be told')).toBeVisible();
  await noorPage.reload();

  expect(await noorIdea.ariaSnapshot()).toBe(screenBefore);
  expect(await noor.api.get('/api/v1/weekly-ideas')).toEqual(responseBefore);
});

test('acceptance 11: with location denied, typing Lyon lists its places', async ({ openApp }) => {
  await createPlace('Chez Mirabelle');
  const page = await openApp(await createUser('Sam'), '/plans', { permissions: [] });

  await page.getByRole('textbox', { name: 'City' }).fill('Lyon');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('group', { name: 'Chez Mirabelle' })).toBeVisible();
  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeVisible();
});

test('a guest claims an item from the checklist that the AI drafted', async ({ openApp }) => {
  const [sam, noor] = await Promise.all([createUser('Sam', LYON_RESIDENT), createUser('Noor')]);
  await createFriendship(sam, noor);
  const title = `Party ${randomUUID()}`;
  await addModelRule({ marker: title, reply: { invite_text: 'Join us!', checklist: ['Ice'] } });
  const samPage = await openApp(sam, '/plans/host');

  await chooseTypedVenue(samPage, 'My flat');
  await samPage.getByRole('textbox', { name: 'Name (optional)' }).fill(title);
  await samPage.getByRole('checkbox', { name: 'Noor' }).click();
  await samPage.getByRole('button', { name: 'Draft the invite' }).click();
  await samPage.getByRole('button', { name: 'Invite 1 person' }).click();
  await expect(samPage.getByText('Hosted by you')).toBeVisible();
  const noorPage = await openApp(noor, new URL(samPage.url()).pathname);
  await noorPage.getByRole('radio', { name: 'Maybe' }).click();
  await noorPage.getByRole('checkbox', { name: 'Claim Ice' }).click();

  await expect(samPage.getByRole('checkbox', { name: 'Ice', exact: true })).toContainText('Noor');
});

test('a plan made from a chat is pinned there and turns on live', async ({ openApp }) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const chat = await createChat(sam, [noor]);
  const samPage = await openApp(sam, `/chats/${chat.id}`);
  const noorPage = await openApp(noor, `/chats/${chat.id}`);

  await samPage.getByRole('button', { name: 'Chat menu' }).click();
  await samPage.getByRole('button', { name: 'Make a plan' }).click();
  await chooseTypedVenue(samPage, 'The park');
  await samPage.getByRole('button', { name: 'Invite 1 person' }).click();
  await noorPage.getByRole('radio', { name: 'Yes' }).click();

  await expect(samPage.getByRole('group', { name: 'Pinned plan' })).toContainText('2 going');
});

test('a link shows the address only after its holder has answered', async ({ openApp }) => {
  const [sam, noor] = await Promise.all([createUser('Sam'), createUser('Noor')]);
  const path = await createPlanLinkPath(sam, (await createPlan(sam)).id);
  const page = await openApp(noor, path);
  await expect(page.getByText('Sam invites you')).toBeVisible();
  await expect(page.getByText('3 Rue Papillon')).toBeHidden();

  await page.getByRole('radio', { name: 'Yes' }).click();

  await expect(page.getByText('3 Rue Papillon')).toBeVisible();
});

test('the calendar sets a date in the next month', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/plans/new');
  await page.getByRole('button', { name: /change date/ }).click();
  const calendar = page.getByRole('dialog');
  const today = new Date();
  const nextMonth = new Date(today.getFullYear(), today.getMonth() + 1);

  await calendar.getByRole('button', { name: 'Next' }).click();
  await calendar
    .getByTestId(
      `react-native-paper-dates-day-${nextMonth.getFullYear()}-${nextMonth.getMonth()}-20`,
    )
    .click();

  await expect(page.getByRole('button', { name: / 20, change date/ })).toBeVisible();
});

test('a calendar that fails to download keeps the form', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/plans/new');
  await page.route('**/DatePicker-*.js', (route) => route.abort());
  const dateButton = page.getByRole('button', { name: /change date/ });

  await dateButton.click();

  await expect(page.getByText('Can’t reach Emcee')).toBeVisible();
  await expect(dateButton).toBeVisible();
});

test('the calendar’s last week can be reached on a phone in landscape', async ({ openApp }) => {
  const viewport = { width: 844, height: 390 };
  const page = await openApp(await createUser('Sam'), '/plans/new', { viewport });
  const today = new Date();
  const lastDay = new Date(today.getFullYear(), today.getMonth() + 2, 0);
  const dayId = `${lastDay.getFullYear()}-${lastDay.getMonth()}-${lastDay.getDate()}`;
  await page.getByRole('button', { name: /change date/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Next' }).click();

  await page.mouse.wheel(0, viewport.height);

  await expect(page.getByTestId(`react-native-paper-dates-day-${dayId}`)).toBeInViewport();
});
