import type { Page } from '@playwright/test';

import {
  addModelRule,
  captureScreen,
  expect,
  findChatId,
  runSql,
  signInDemoUser,
  test,
  type TestUser,
} from '../support';
import { createLobby, readGame, startGame, submitAction } from '../support/games';

type OpenApp = (user: TestUser, path: string) => Promise<Page>;
type GameType = Parameters<typeof createLobby>[0];
type LobbySettings = Parameters<typeof createLobby>[2];
type Action = Parameters<typeof submitAction>[2];

test.describe.configure({ timeout: 240_000 });

/** Opens a lobby of four on Sam's phone. The other players act through the API. */
async function openTable(openApp: OpenApp, type: GameType, settings: LobbySettings = {}) {
  const { game, users, path } = await createLobby(type, ['Sam', 'Noor', 'Theo', 'Ines'], settings);
  const sam = users[0] as TestUser;
  const page = await openApp(sam, path);
  await expect(page.getByText('Players · 4')).toBeVisible();

  // The deadline is moved in the database, because a capture takes longer than a short step.
  const moveDeadline = (interval: string) =>
    runSql(
      `UPDATE games SET due_at = now() + $2::interval,
         state = jsonb_set(state, '{deadline_at}', to_jsonb(now() + $2::interval)) WHERE id = $1`,
      [game.id, interval],
    );
  return {
    page,
    users,
    readGame: (user: TestUser) => readGame(user, game),
    startGame: () => startGame(sam, game),
    endStep: async () => {
      await moveDeadline('0 seconds');
      await readGame(sam, game);
    },
    /** Submits each action as the player at the same index, skipping nulls. */
    submitActions: async (...actions: (Action | null)[]) => {
      for (const [index, action] of actions.entries()) {
        if (action) await submitAction(users[index] as TestUser, game, action);
      }
    },
    captureStep: async (name: string, visibleText: string | RegExp) => {
      if ((await readGame(sam, game)).deadlineAt) await moveDeadline('60 seconds');
      await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
      await captureScreen(page, `game-${name}`);
    },
  };
}

async function openAnswering(openApp: OpenApp, type: GameType) {
  const table = await openTable(openApp, type);
  await table.startGame();
  await table.endStep();
  return table;
}

const chooseOptions = (...indexes: number[]) => indexes.map((optionIndex) => ({ optionIndex }));
const writeTexts = (...texts: string[]) => texts.map((text) => ({ text }));

test('picker and leaderboard', async ({ openApp }) => {
  const chatId = await findChatId('Friday crew');
  const page = await openApp(await signInDemoUser('Sam'), `/chats/${chatId}/games`);
  await expect(page.getByText('Friday crew').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'game-picker');
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await expect(page.getByText('1 game played').first()).toBeVisible();
  await captureScreen(page, 'game-leaderboard');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: /^Topic/ }).click();
  await captureScreen(page, 'game-topic');
});

test('Trivia', async ({ openApp }) => {
  const question = {
    question: 'Which 1993 film is set on Isla Nublar?',
    answer: 'Jurassic Park',
    wrong_answers: ['Twister', 'Congo', 'Jumanji'],
  };
  await addModelRule({ marker: '90s films', reply: { questions: [question] } });
  const table = await openTable(openApp, 'trivia', { topic: '90s films' });
  await table.captureStep('lobby', 'fresh questions');
  await table.startGame();
  await table.captureStep('prompt', 'Get ready');
  await table.endStep();
  await table.submitActions(...chooseOptions(1, 0));
  await table.captureStep('trivia', 'Twister');
  await table.submitActions(null, null, ...chooseOptions(2, 3));
  await table.captureStep('trivia-reveal', 'Bad question?');
  await table.endStep();
  await table.captureStep('podium', 'Play again');
  await table.page.getByRole('button', { name: 'Play again' }).click();
  await expect(table.page.getByText('Players · 1')).toBeVisible();
  await table.page.getByRole('button', { name: 'Close' }).last().click();
  await expect(table.page.getByText('See the podium')).toBeVisible();
  await captureScreen(table.page, 'game-cards');
});

test('Fill-In', async ({ openApp }) => {
  const table = await openAnswering(openApp, 'fillin');
  await table.page.getByRole('textbox').fill('a suspiciously calm goose');
  await table.captureStep('fill-in', 'Lock it in');
  await table.submitActions(
    ...writeTexts('a calm goose', 'my entire search history', 'soup', 'Gary'),
  );
  await table.captureStep('fill-in-vote', 'Vote for the best');
  for (const [index, user] of table.users.entries()) {
    const entries = (await table.readGame(user)).views.fillin?.entries ?? [];
    const optionIndex = entries.findIndex(({ isMine }) => !isMine);
    await table.submitActions(...Array<null>(index).fill(null), { optionIndex });
  }
  await table.captureStep('fill-in-reveal', '3 votes');
});

test('Bet On Me', async ({ openApp }) => {
  const table = await openTable(openApp, 'betonme', { rounds: 2 });
  await table.startGame();
  for (let stepCount = 0; stepCount < 5; stepCount += 1) await table.endStep();
  await table.page.getByRole('radio', { name: 'Gets it right' }).click();
  await table.page.getByRole('button', { name: 'Bet 50' }).click();
  await table.captureStep('bet', 'Place bet');
  const createBet = (wager: number, predictsCorrect: boolean) => ({ wager, predictsCorrect });
  await table.submitActions(createBet(50, true), null, createBet(30, false), createBet(100, true));
  await table.submitActions(null, { optionIndex: 0 });
  await table.captureStep('bet-reveal', 'Bet on a');
});

test('Most Likely To', async ({ openApp }) => {
  const table = await openAnswering(openApp, 'mostlikely');
  const [, noorVote = null, theoVote = null] = table.users.map(({ id }) => ({ playerId: id }));
  await table.submitActions(theoVote);
  await table.captureStep('most-likely', 'Who is most likely');
  await table.submitActions(null, theoVote, noorVote, theoVote);
  await table.captureStep('most-likely-reveal', '3 votes');
});

test('Would You Rather', async ({ openApp }) => {
  const table = await openAnswering(openApp, 'wyr');
  await table.captureStep('would-you-rather', /^or$/);
  await table.submitActions(...chooseOptions(0, 0, 1, 0));
  await table.captureStep('would-you-rather-reveal', '75%');
  await table.endStep();
  await table.captureStep('would-you-rather-podium', 'Thinks like you');
});

test('Two Truths and a Lie', async ({ openApp }) => {
  const table = await openAnswering(openApp, 'twotruths');
  await table.captureStep('two-truths', 'First truth');
  const statements = ['I once met the Queen', 'I have never seen snow', 'I can ride a unicycle'];
  await table.submitActions(null, { statements });
  await table.endStep();
  await table.captureStep('two-truths-vote', 'Which one');
  await table.submitActions({ optionIndex: 0 }, null, ...chooseOptions(1, 1));
  await table.captureStep('two-truths-reveal', 'lie is out');
});

test('Judge’s Court', async ({ openApp }) => {
  const reply = {
    first_side_summary: 'Sam rests on family tradition.',
    second_side_summary: 'Noor brought a chart and a witness.',
    reasoning: 'Tradition is lovely, but this court cannot resist a chart.',
    winner: 'second',
  };
  await addModelRule({ marker: 'I brought a chart', reply });
  const table = await openAnswering(openApp, 'court');
  await table.captureStep('court', 'You argue');
  await table.submitActions(
    ...writeTexts('My grandmother did it this way.', 'I brought a chart, and my cat saw it all.'),
  );
  await table.captureStep('court-jury', 'The jury is voting');
  await table.submitActions(null, null, ...chooseOptions(0, 1));
  await expect(table.page.getByText('The court finds')).toBeVisible();
  await table.captureStep('court-verdict', 'The court finds');
});

test('Who Said It', async ({ openApp }) => {
  const table = await openAnswering(openApp, 'whosaid');
  await table.submitActions(
    ...writeTexts('Cheese, obviously', 'A long nap', 'Ask my lawyer', 'Yes'),
  );
  await table.page.getByRole('radio').first().click();
  await table.captureStep('who-said', 'Who said it?');
  await table.submitActions({ authorGuesses: table.users.map(() => table.users[1]?.id ?? null) });
  await table.endStep();
  await table.captureStep('who-said-reveal', 'Guessed by');
});

test('Well, That Escalated', async ({ openApp }) => {
  const table = await openTable(openApp, 'escalated', { rounds: 2 });
  await table.startGame();
  await table.endStep();
  await table.submitActions(
    ...writeTexts('A goose walked in.', 'It had a lawyer.', 'The lawyer was two geese.', 'We ran.'),
  );
  for (let stepCount = 0; stepCount < 3; stepCount += 1) await table.endStep();
  await table.submitActions(
    null,
    ...writeTexts('Honking filled the sky.', 'Mum called.', 'Oh no.'),
  );
  await table.captureStep('escalated', 'What happens next?');
  await table.page.context().setOffline(true);
  await table.captureStep('offline', 'offline');
});
