import { createChat, createUser, expect, test } from './support';
import { addPlayers, installSpeechStandIn, pressButton, emitTranscript } from './support/gameNight';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a game played offline on one phone is posted to its chat once', async ({ openApp }) => {
  const sam = await createUser('Sam');
  const chat = await createChat(sam, []);
  const page = await openApp(sam, `/chats/${chat.id}/games`);
  await installSpeechStandIn(page);
  await page.getByRole('switch', { name: 'Host mode' }).click();
  await addPlayers(page, ['Ann', 'Bo']);
  await page.getByRole('radio', { name: /^Charades/ }).click();
  await pressButton(page, 'Start Charades');
  await pressButton(page, 'Let’s play');

  await page.context().setOffline(true);
  await pressButton(page, 'I’m Ann');
  await pressButton(page, 'Correct');
  await pressButton(page, 'Skip this turn');
  await pressButton(page, 'Pause');
  await pressButton(page, 'End game');
  await page.getByRole('dialog').getByRole('button', { name: 'End game' }).click();
  await expect(page.getByText(/as soon as you’re connected/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('The scores are in your chat.')).toBeVisible();
  await page.goto(`/chats/${chat.id}`);

  await expect(page.getByText('Game night on one phone')).toHaveCount(1);
  await expect(page.getByText('100 pts')).toBeVisible();
});

test('a game resumes after 60 days with the server unreachable', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/game-night');
  await installSpeechStandIn(page);
  await pressButton(page, 'Add me');
  await pressButton(page, 'Start Trivia');
  await pressButton(page, 'Let’s play');
  await emitTranscript(page, 'the second one');
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => String(value).includes('wouldYouRather')),
  );

  await page.route('**/api/**', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 60 * DAY_MS);
  await page.goto('/game-night');
  await pressButton(page, 'Open');
  await pressButton(page, 'Resume');

  await expect(page.getByText(/I heard “the second one/)).toBeVisible();
});
