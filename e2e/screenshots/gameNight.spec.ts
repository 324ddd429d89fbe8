import type { Page } from '@playwright/test';

import { captureScreen, createChat, createUser, expect, test } from '../support';
import {
  addPlayers,
  emitSpeechEvent,
  installSpeechStandIn,
  pressButton,
  emitTranscript,
} from '../support/gameNight';
import type { OpenApp } from '../support/gameScreenshots';
import { ARABIC_NAME, LONG_WORD_NAME } from '../support/names';

const NAMES = ['Sam', 'Mamie Odette', 'Lou', 'Theo'];

async function startGame(openApp: OpenApp, name: string, playerNames = NAMES) {
  const sam = await createUser('Sam');
  const chat = await createChat(sam, []);
  const page = await openApp(sam, `/chats/${chat.id}/host-mode`);
  await installSpeechStandIn(page);
  await addPlayers(page, playerNames);
  await page.getByRole('radio', { name }).click();
  await pressButton(page, `Start ${name}`);
  await expect(page.getByText(/^Welcome to/)).toBeVisible();
  return { page, chat };
}

/** Passes the phone to each of `names`, who votes with `castVote`. */
async function castVotes(page: Page, names: string[], castVote: (index: number) => Promise<void>) {
  for (const [index, name] of names.entries()) {
    await pressButton(page, `I’m ${name}`);
    await castVote(index);
  }
}

test('game night setup', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/game-night');
  await expect(page.getByLabel('Player’s name')).toBeVisible();
  await captureScreen(page, 'host-setup-empty');
  await installSpeechStandIn(page);
  await addPlayers(page, [...NAMES, LONG_WORD_NAME, ARABIC_NAME]);
  await pressButton(page, 'Start Trivia');
  await expect(page.getByText(/^Welcome to/)).toBeVisible();
  await page.goto('/game-night');
  await expect(page.getByText('Trivia is paused')).toBeVisible();
  await captureScreen(page, 'host-setup');
});

test('game night without packs', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), 'about:blank');
  await page.route('**/api/v1/host-mode/content', (route) => route.abort());
  await page.goto('/game-night');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'host-setup-error');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Connect once to get the games')).toBeVisible();
  await captureScreen(page, 'host-setup-no-packs');
});

test('host mode Trivia', async ({ openApp }) => {
  const { page } = await startGame(openApp, 'Trivia');
  await captureScreen(page, 'host-rules');
  await pressButton(page, 'Let’s play');
  await expect(page.getByText(/^Listening/)).toBeVisible();
  await captureScreen(page, 'host-trivia-listening');
  await pressButton(page, 'Skip this question');
  await emitTranscript(page, 'the second one');
  await captureScreen(page, 'host-trivia-heard');
  await pressButton(page, /^Lock in/);
  await captureScreen(page, 'host-trivia-reveal');
  await pressButton(page, 'Next');
  await emitSpeechEvent(page, 'error', { error: 'not-allowed' });
  await captureScreen(page, 'host-trivia-typed');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'host-paused');
});

test('host mode Would You Rather', async ({ openApp }) => {
  const { page } = await startGame(openApp, 'Would You Rather');
  await pressButton(page, 'Let’s play');
  await captureScreen(page, 'host-wyr');
  await pressButton(page, 'Start voting');
  await expect(page.getByRole('button', { name: 'I’m Sam' })).toBeEnabled();
  await captureScreen(page, 'host-handover');
  const sides = page.getByRole('button', { name: /^[a-z]/ });
  await castVotes(page, NAMES, (index) => sides.nth(index === 1 ? 1 : 0).click());
  await captureScreen(page, 'host-wyr-reveal');
});

test('host mode Most Likely To', async ({ openApp }) => {
  const { page } = await startGame(openApp, 'Most Likely To');
  await pressButton(page, 'Let’s play');
  await captureScreen(page, 'host-most-likely');
  await pressButton(page, 'Start voting');
  await castVotes(page, NAMES, async (index) => {
    if (index === 0) await captureScreen(page, 'host-most-likely-vote');
    await pressButton(page, index === 1 ? 'Lou' : 'Mamie Odette');
  });
  await captureScreen(page, 'host-most-likely-reveal');
});

test('host mode Two Truths and a Lie', async ({ openApp }) => {
  const { page } = await startGame(openApp, 'Two Truths and a Lie');
  await pressButton(page, 'Let’s play');
  await pressButton(page, 'I’m Sam');
  await page.getByLabel('First truth').fill('I was once chased by a swan on a first date');
  await page.getByLabel('Second truth').fill('I have never eaten an olive');
  await page.getByLabel('Your lie').fill('I can juggle five oranges');
  await captureScreen(page, 'host-two-truths-writing');
  await pressButton(page, 'Done, read them out');
  await pressButton(page, 'Start voting');
  await castVotes(page, NAMES.slice(1), async (index) => {
    if (index === 0) await captureScreen(page, 'host-two-truths-vote');
    await pressButton(page, index ? /swan/ : /juggle/);
  });
  await captureScreen(page, 'host-two-truths-reveal');
});

test('host mode Charades', async ({ openApp }) => {
  const { page, chat } = await startGame(openApp, 'Charades');
  await pressButton(page, 'Let’s play');
  await pressButton(page, 'I’m Sam');
  for (const label of ['Correct', 'Skip', 'Correct', 'Correct']) await pressButton(page, label);
  await captureScreen(page, 'host-charades');
  await pressButton(page, 'Skip this turn');
  await captureScreen(page, 'host-charades-reveal');
  await pressButton(page, 'Pause');
  await pressButton(page, 'End game');
  await page.getByRole('dialog').getByRole('button', { name: 'End game' }).click();
  await expect(page.getByText('The scores are in your chat.')).toBeVisible();
  await captureScreen(page, 'host-podium');
  await page.goto(`/chats/${chat.id}`);
  await expect(page.getByText('Game night on one phone')).toBeVisible();
  await captureScreen(page, 'host-result-card');
});

test('host mode with long names', async ({ openApp }) => {
  const names = [LONG_WORD_NAME, ARABIC_NAME, ...NAMES];
  const { page } = await startGame(openApp, 'Most Likely To', names);
  await pressButton(page, 'Let’s play');
  await pressButton(page, 'Start voting');
  await expect(page.getByRole('button', { name: /^I’m/ })).toBeEnabled();
  await captureScreen(page, 'host-long-name-handover');
  await pressButton(page, /^I’m/);
  await captureScreen(page, 'host-long-name-vote');
});

test('host mode without a game', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam'), '/game-night/play');
  await expect(page.getByText('No game going')).toBeVisible();
  await captureScreen(page, 'host-no-game');
});
