import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { addModelRule, createChat, createUser, expect, test, type TestUser } from './support';
import { createGame, createLobby, readGame, startGame, submitAction } from './support/games';

type OpenApp = (user: TestUser, path: string) => Promise<Page>;
type GameType = Parameters<typeof createLobby>[0];

const QUESTION = {
  question: 'Which 1993 film is set on Isla Nublar?',
  answer: 'Jurassic Park',
  wrong_answers: ['Twister', 'Congo', 'Jumanji'],
};

/** Makes the model write QUESTION for each round, and returns the topic that asks for it. */
async function stubQuestions(count = 1): Promise<string> {
  const topic = `Films ${randomUUID().slice(0, 8)}`;
  const questions = Array.from({ length: count }, (_, index) => ({
    ...QUESTION,
    question: `${index + 1}. ${QUESTION.question}`,
  }));
  await addModelRule({ marker: topic, reply: { questions } });
  return topic;
}

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

/**
 * Opens a browser context per name on the games picker of a new chat. Loading the app takes longer
 * than a round, so one group plays several games: `beginGame` moves it into the next one.
 */
async function openGroup<const Names extends string[]>(openApp: OpenApp, names: Names) {
  const users = await Promise.all(names.map((name) => createUser(name)));
  const [owner, ...members] = users as [TestUser, ...TestUser[]];
  const chat = await createChat(owner, members);
  const pages = await Promise.all(users.map((user) => openApp(user, `/chats/${chat.id}/games`)));

  async function beginGame(type: GameType) {
    await createGame(owner, chat.id, { type, timerSeconds: 90 });
    // The order of joining decides who performs, argues or writes first.
    for (const [index, page] of pages.entries()) {
      await pressButton(page, /^(Open|Join)$/);
      await expect(page.getByText(`Players · ${index + 1}`)).toBeVisible();
    }
    await pressButton(pages[0] as Page, 'Start game');
  }
  return { pages: pages as { [Index in keyof Names]: Page }, beginGame };
}

async function writeAnswer(page: Page, label: string, text: string, button = 'Lock it in') {
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, button);
}

/** Skips the reveal on every page, and expects each to end with `headline` of its index. */
async function expectPodium(pages: Page[], headlines: string[]) {
  await Promise.all(
    pages.map(async (page, index) => {
      await page.getByRole('button', { name: 'Next', exact: true }).click();
      await expect(page.getByRole('heading', { name: headlines[index] })).toBeVisible();
    }),
  );
}

test('Trivia goes from the picker, across a reload, to results in the thread', async ({
  openApp,
}) => {
  const topic = await stubQuestions();
  const [sam, noor] = [await createUser('Sam'), await createUser('Noor')];
  const chat = await createChat(sam, [noor]);
  const [samPage, noorPage] = await Promise.all([
    openApp(sam, `/chats/${chat.id}`),
    openApp(noor, `/chats/${chat.id}`),
  ]);

  await pressButton(samPage, 'Games');
  await pressButton(samPage, /^Topic/);
  await writeAnswer(samPage, 'Your own topic', topic, 'Use this topic');
  await samPage.getByRole('button', { name: 'Decrease rounds' }).click({ clickCount: 4 });
  await samPage.getByRole('button', { name: 'Increase timer' }).click({ clickCount: 2 });
  await pressButton(samPage, 'Start Trivia');
  await noorPage.getByRole('button', { name: 'Join' }).last().click();
  await expect(samPage.getByText('Players · 2')).toBeVisible();
  await expect(samPage.getByText('Emcee has written fresh questions')).toBeVisible();
  await pressButton(samPage, 'Start game');
  await pressButton(samPage, 'Twister');
  await expect(samPage.getByRole('listitem', { name: 'You: 0, answered' })).toBeVisible();
  await samPage.reload();
  await expect(samPage.getByRole('button', { name: 'Twister. Locked in' })).toBeVisible();
  await pressButton(noorPage, 'Jurassic Park');
  await expectPodium([samPage, noorPage], ['Noor wins!', 'You win!']);
  await pressButton(samPage, 'Back to chat');

  await expect(samPage.getByRole('button', { name: 'See the podium' })).toBeVisible();
});

test('acceptance 3: a player who does not answer scores 0 at the reveal', async ({ openApp }) => {
  const { game, users, path } = await createLobby('trivia', ['Sam', 'Noor'], {
    topic: await stubQuestions(),
  });
  const page = await openApp(users[0] as TestUser, path);
  await expect(page.getByText('Emcee has written fresh questions')).toBeVisible();
  await pressButton(page, 'Start game');
  await pressButton(page, 'Jurassic Park');
  const { deadlineAt, phaseStartedAt } = await readGame(users[0] as TestUser, game);

  await expect(page.getByRole('button', { name: /Right answer/ })).toBeVisible({ timeout: 40_000 });

  expect(Date.parse(deadlineAt ?? '') - Date.parse(phaseStartedAt ?? '')).toBe(30_000);
  await expect(page.getByRole('listitem', { name: 'Noor: 0' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^You: 1\d\d/ })).toBeVisible();
});

test('acceptance 4: a reopened app shows the current round and scores', async ({ openApp }) => {
  const { game, users, path } = await createLobby('wyr', ['Sam', 'Noor'], { rounds: 3 });
  const [sam, noor] = users as [TestUser, TestUser];
  const closedPage = await openApp(sam, path);
  await expect(closedPage.getByText('Players · 2')).toBeVisible();
  await startGame(noor, game);
  await closedPage.getByRole('radio').first().click();
  await expect(closedPage.getByRole('listitem', { name: 'You: 0, answered' })).toBeVisible();
  await closedPage.close();
  await submitAction(noor, game, { optionIndex: 0 });
  await expect.poll(async () => (await readGame(noor, game)).round).toBe(2);

  const page = await closedPage.context().newPage();
  await page.goto(`/chats/${game.chatId}`);
  await page
    .getByRole('button', { name: /Your turn|Back to game/ })
    .first()
    .click();

  await expect(page.getByText('Round 2 of 3').last()).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'You: 50' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Noor: 50' })).toBeVisible();
});

test('two players take each of four games to its podium', async ({ openApp }) => {
  test.slow();
  const { pages, beginGame } = await openGroup(openApp, ['Sam', 'Noor']);
  const [sam, noor] = pages;

  await test.step('Bet On Me', async () => {
    await beginGame('betonme');

    await noor.getByRole('radio', { name: 'Gets it wrong' }).click();
    await pressButton(noor, 'Bet 50');
    await pressButton(noor, 'Place bet');
    await sam.getByText('A', { exact: true }).click();
    await expect(sam.getByRole('button', { name: /Right answer/ })).toBeVisible();
    const wasWrong = await sam.getByRole('button', { name: /Wrong answer/ }).isVisible();

    await expectPodium(pages, wasWrong ? ['Noor wins!', 'You win!'] : ['You win!', 'Sam wins!']);
  });

  await test.step('Would You Rather ends with who agreed most', async () => {
    await beginGame('wyr');

    await Promise.all(pages.map((page) => page.getByRole('radio').last().click()));

    await expectPodium(pages, ['It’s a tie!', 'It’s a tie!']);
    await expect(sam.getByText('You agreed in 1 of 1 round.')).toBeVisible();
  });

  await test.step('Two Truths and a Lie', async () => {
    await beginGame('twotruths');

    for (const page of pages) {
      await page.getByRole('textbox', { name: 'First truth' }).fill('I can juggle');
      await page.getByRole('textbox', { name: 'Second truth' }).fill('I hate olives');
      await writeAnswer(page, 'Your lie', 'I own a llama');
    }
    await pressButton(noor, 'I own a llama');
    await Promise.all(pages.map((page) => pressButton(page, 'Next')));
    await expect(sam.getByText('Which one is Noor’s lie?')).toBeVisible();
    await pressButton(sam, 'I can juggle');

    await expectPodium(pages, ['Noor wins!', 'You win!']);
  });

  await test.step('Well, That Escalated posts its story to the chat', async () => {
    await beginGame('escalated');

    await writeAnswer(sam, 'What happens next?', 'A goose arrived.', 'Add my line');
    await writeAnswer(noor, 'What happens next?', 'It had a lawyer.', 'Add my line');
    await pressButton(sam, 'It had a lawyer.');
    await pressButton(noor, 'A goose arrived.');
    await expectPodium(pages, ['It’s a tie!', 'It’s a tie!']);
    await pressButton(sam, 'Back to chat');

    await expect(
      sam.getByRole('listitem').filter({ hasText: 'A goose arrived. It had a lawyer.' }),
    ).toContainText('Final scores');
  });
});

test('three players take each of four games to its podium', async ({ openApp }) => {
  test.slow();
  const { pages, beginGame } = await openGroup(openApp, ['Sam', 'Noor', 'Theo']);
  const [sam, noor, theo] = pages;

  await test.step('Fill-In', async () => {
    await beginGame('fillin');

    await Promise.all(
      pages.map((page, index) => writeAnswer(page, 'Your answer', `goose ${index}`)),
    );
    await pressButton(sam, 'goose 1');
    await pressButton(noor, 'goose 0');
    await pressButton(theo, 'goose 0');

    await expectPodium(pages, ['You win!', 'Sam wins!', 'Sam wins!']);
  });

  await test.step('Most Likely To', async () => {
    await beginGame('mostlikely');

    await sam.getByRole('radio', { name: 'Theo' }).click();
    await noor.getByRole('radio', { name: 'Theo' }).click();
    await theo.getByRole('radio', { name: 'Sam' }).click();

    await expectPodium(pages, ['Theo wins!', 'Theo wins!', 'You win!']);
  });

  await test.step('Judge’s Court', async () => {
    const marker = randomUUID();
    await addModelRule({
      marker,
      reply: {
        first_side_summary: 'Sam appeals to tradition.',
        second_side_summary: 'Noor brought evidence.',
        reasoning: 'Evidence beats nostalgia.',
        winner: 'second',
      },
    });
    await beginGame('court');

    await writeAnswer(sam, 'Your argument', 'It has always been so.', 'I rest my case');
    await writeAnswer(noor, 'Your argument', `See exhibit ${marker}.`, 'I rest my case');
    await pressButton(theo, 'Vote for Sam');
    await expect(theo.getByText('Evidence beats nostalgia.')).toBeVisible();

    await expectPodium(pages, ['Noor wins!', 'You win!', 'Noor wins!']);
  });

  await test.step('Who Said It', async () => {
    await beginGame('whosaid');
    const guessesByPage = [
      ['Noor said “quote 1”', 'Theo said “quote 2”'],
      ['Theo said “quote 0”', 'Sam said “quote 2”'],
      ['Noor said “quote 0”', 'Sam said “quote 1”'],
    ];

    await Promise.all(
      pages.map(async (page, index) => {
        await writeAnswer(page, 'Your answer', `quote ${index}`);
        for (const name of guessesByPage[index] ?? []) {
          await page.getByRole('radio', { name }).click();
        }
        await pressButton(page, 'Lock in my guesses');
      }),
    );

    await expectPodium(pages, ['You win!', 'Sam wins!', 'Sam wins!']);
  });
});
