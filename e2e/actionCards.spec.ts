import { createChat, createUser, expect, test, type TestUser } from './support';
import { askHostWithRule, buildToolCallRule, getDinnerTime } from './support/assistant';
import { createPlace } from './support/plans';
import { findRow } from './support/thread';

// A city that no other test and no demo place uses.
const REYKJAVIK = { lat: 64.1355, lng: -21.8954 };

/** Makes the host call `tool` for Sam, and returns another member with the chat's path. */
async function callTool(tool: string, toolArguments: object): Promise<[TestUser, string]> {
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor]);
  await askHostWithRule(sam, chat.id, 'Ideas?', buildToolCallRule('Here.', tool, toolArguments));
  return [noor, `/chats/${chat.id}`];
}

test('a place on the card opens Make plan', async ({ openApp }) => {
  const placeId = await createPlace('Harbour Kitchen', REYKJAVIK);
  const dinner = { category: 'restaurant', local_start_time: getDinnerTime(), city: 'Reykjavik' };
  const page = await openApp(...(await callTool('suggest_places', dinner)));

  await page.getByRole('button', { name: 'Make plan at Harbour Kitchen' }).click();

  await expect(page.getByRole('heading', { name: 'Make plan' })).toBeVisible();
  expect(page.url()).toContain(placeId);
});

test('a game card opens a lobby', async ({ openApp }) => {
  const page = await openApp(...(await callTool('suggest_game', { game_type: 'trivia' })));

  await page.getByRole('group', { name: 'Trivia' }).getByRole('button', { name: 'Play' }).click();

  await expect(page.getByRole('button', { name: 'Start game' })).toBeVisible();
});

test('a note card adds a shared note', async ({ openApp }) => {
  const [noor, path] = await callTool('suggest_note', { text: 'Noor is vegetarian' });
  const page = await openApp(noor, path);

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();
  await page.goto(`${path}/notes`);

  await expect(page.getByRole('button', { name: 'Edit note: Noor is vegetarian' })).toBeVisible();
});

test('an unknown tool call leaves a plain reply', async ({ openApp }) => {
  const page = await openApp(...(await callTool('delete_chat', {})));

  await expect(findRow(page, 'Here.')).toBeVisible();
  await expect(findRow(page, 'Here.').getByRole('group')).toHaveCount(0);
});
