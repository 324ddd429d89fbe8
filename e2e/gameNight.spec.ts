import type { Page } from '@playwright/test';

import { createChat, createUser, expect, test } from './support';
import { addPlayers, emitTranscript, installSpeechStandIn, pressButton } from './support/gameNight';
import type { OpenApp } from './support/gameScreenshots';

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

  await expect(page.getByText(/I heard “the second one\.”/)).toBeVisible();
});

test.describe('three players on one phone', () => {
  const names = ['Ann', 'Bo', 'Cy'];

  async function startOneRound(openApp: OpenApp, gameName: string): Promise<Page> {
    const page = await openApp(await createUser('Sam'), '/game-night');
    await installSpeechStandIn(page);
    await addPlayers(page, names);
    await page.getByRole('radio', { name: gameName }).click();
    const decreaseButton = page.getByRole('button', { name: 'Decrease rounds' });
    while (await decreaseButton.isEnabled()) await decreaseButton.click();
    await pressButton(page, `Start ${gameName}`);
    await pressButton(page, 'Let’s play');
    return page;
  }

  async function castVotes(page: Page, voterNames: string[], optionName: RegExp): Promise<void> {
    await pressButton(page, 'Start voting');
    for (const name of voterNames) {
      await pressButton(page, `I’m ${name}`);
      await page.getByRole('button', { name: optionName }).first().click();
    }
  }

  const endTurn = (page: Page) => pressButton(page, /^(Next|See the podium)$/);

  test('reach the podium of Trivia with spoken answers', async ({ openApp }) => {
    const page = await startOneRound(openApp, 'Trivia');

    for (const name of names) {
      await expect(page.getByText(`${name}, this one’s for you.`)).toBeVisible();
      await emitTranscript(page, 'the first one');
      await pressButton(page, /^Lock in/);
      await endTurn(page);
    }

    // The options are shuffled, so any result is possible.
    await expect(page.getByRole('heading', { name: /wins!|tie!|No points/ })).toBeVisible();
  });

  test('tie in Would You Rather if all pick the same side', async ({ openApp }) => {
    const page = await startOneRound(openApp, 'Would You Rather');

    await castVotes(page, names, /^[a-z]/);
    await endTurn(page);

    await expect(page.getByRole('heading', { name: 'It’s a tie!' })).toBeVisible();
  });

  test('vote for the winner of Most Likely To', async ({ openApp }) => {
    const page = await startOneRound(openApp, 'Most Likely To');

    await castVotes(page, names, /^Bo$/);
    await endTurn(page);

    await expect(page.getByRole('heading', { name: 'Bo wins!' })).toBeVisible();
  });

  test('lose Two Truths and a Lie to the only lie that nobody finds', async ({ openApp }) => {
    const page = await startOneRound(openApp, 'Two Truths and a Lie');

    for (const name of names) {
      await pressButton(page, `I’m ${name}`);
      await page.getByLabel('First truth').fill('I can juggle');
      await page.getByLabel('Second truth').fill('I hate olives');
      await page.getByLabel('Your lie').fill('I own a llama');
      await pressButton(page, 'Done, read them out');
      const voterNames = names.filter((voterName) => voterName !== name);
      await castVotes(page, voterNames, name === 'Cy' ? /juggle/ : /llama/);
      await endTurn(page);
    }

    await expect(page.getByRole('heading', { name: 'Cy wins!' })).toBeVisible();
  });

  test('score only the correct words of Charades', async ({ openApp }) => {
    const page = await startOneRound(openApp, 'Charades');

    for (const name of names) {
      await pressButton(page, `I’m ${name}`);
      await pressButton(page, name === 'Ann' ? 'Correct' : 'Skip');
      await pressButton(page, 'Skip this turn');
      await endTurn(page);
    }

    await expect(page.getByRole('heading', { name: 'Ann wins!' })).toBeVisible();
  });
});
