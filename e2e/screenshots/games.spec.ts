import { addModelRule, test } from '../support';
import { readGame } from '../support/games';
import { chooseOptions, openAnswering, openLobby, writeTexts } from '../support/gameScreenshots';

test('Trivia', async ({ openApp }) => {
  const question = {
    question: 'Which 1993 film is set on Isla Nublar?',
    answer: 'Jurassic Park',
    wrong_answers: ['Twister', 'Congo', 'Jumanji'],
  };
  await addModelRule({ marker: '90s films', reply: { questions: [question] } });
  const driver = await openLobby(openApp, 'trivia', { topic: '90s films' });
  await driver.captureStep('game-lobby', 'fresh questions');
  await driver.startGame();
  await driver.captureStep('game-prompt', 'Get ready');
  await driver.endSteps();
  await driver.submitActions(...chooseOptions(1, 0));
  await driver.captureStep('game-trivia', 'Twister');
  await driver.submitActions(null, null, ...chooseOptions(2, 3));
  await driver.captureStep('game-trivia-reveal', 'Bad question?');
  await driver.endSteps();
  await driver.captureStep('game-podium', 'Play again');
});

test('Fill-In', async ({ openApp }) => {
  const driver = await openLobby(openApp, 'fillin');
  await driver.startGame();
  await driver.captureStep('game-fill-in-prompt', 'Get ready');
  await driver.endSteps();
  await driver.page.getByRole('textbox').fill('a suspiciously calm goose');
  await driver.captureStep('game-fill-in', 'Lock it in');
  await driver.submitActions(...writeTexts('a calm goose', 'my entire search history'));
  await driver.captureStep('game-fill-in-waiting', 'Waiting for');
  await driver.submitActions(null, null, ...writeTexts('soup', 'Gary'));
  await driver.captureStep('game-fill-in-vote', 'Vote for the best');
  for (const [index, user] of driver.users.entries()) {
    const entries = (await readGame(user, driver.game)).views.fillin?.entries ?? [];
    const optionIndex = entries.findIndex(({ isMine }) => !isMine);
    await driver.submitActions(...Array<null>(index).fill(null), { optionIndex });
  }
  await driver.captureStep('game-fill-in-reveal', '3 votes');
});

test('Bet On Me', async ({ openApp }) => {
  const createBet = (wager: number, predictsCorrect: boolean) => ({ wager, predictsCorrect });
  const driver = await openAnswering(openApp, 'betonme', { rounds: 2 });
  await driver.captureStep('game-bet-performer', 'betting on you');
  await driver.endSteps();
  await driver.captureStep('game-bet-question', /^D$/);
  await driver.endSteps(3);
  await driver.page.getByRole('radio', { name: 'Gets it right' }).click();
  await driver.page.getByRole('button', { name: 'Bet 50' }).click();
  await driver.captureStep('game-bet', 'Place bet');
  await driver.submitActions(createBet(50, true));
  await driver.captureStep('game-bet-placed', 'You bet');
  await driver.submitActions(null, null, createBet(30, false), createBet(100, true));
  await driver.captureStep('game-bet-watching', /^D$/);
  await driver.submitActions(null, { optionIndex: 0 });
  await driver.captureStep('game-bet-reveal', 'Bet on a');
});

test('Most Likely To', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'mostlikely');
  const [, noorVote = null, theoVote = null] = driver.users.map(({ id }) => ({ playerId: id }));
  await driver.submitActions(theoVote);
  await driver.captureStep('game-most-likely', 'Who is most likely');
  await driver.submitActions(null, theoVote, noorVote, theoVote);
  await driver.captureStep('game-most-likely-reveal', '3 votes');
});

test('Would You Rather', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'wyr');
  await driver.captureStep('game-would-you-rather', /^or$/);
  await driver.submitActions(...chooseOptions(0, 0, 1, 0));
  await driver.captureStep('game-would-you-rather-reveal', '75%');
  await driver.endSteps();
  await driver.captureStep('game-would-you-rather-podium', 'Thinks like you');
});

test('Two Truths and a Lie', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'twotruths');
  await driver.captureStep('game-two-truths', 'First truth');
  await driver.submitActions(
    { statements: ['I can juggle', 'I hate olives', 'I own a llama'] },
    { statements: ['I once met the Queen', 'I have never seen snow', 'I can ride a unicycle'] },
  );
  await driver.captureStep('game-two-truths-waiting', 'poker face');
  await driver.endSteps();
  await driver.captureStep('game-two-truths-author', 'hunting');
  await driver.endSteps(2);
  await driver.captureStep('game-two-truths-vote', 'Which one');
  await driver.submitActions({ optionIndex: 0 }, null, ...chooseOptions(1, 1));
  await driver.captureStep('game-two-truths-reveal', 'lie is out');
});

test('Judge’s Court', async ({ openApp }) => {
  const reply = {
    first_side_summary: 'Sam rests on family tradition.',
    second_side_summary: 'Noor brought a chart and a witness.',
    reasoning: 'Tradition is lovely, but this court cannot resist a chart.',
    winner: 'second',
  };
  const closingArguments = writeTexts(
    'My grandmother did it this way.',
    'I brought a chart, and my cat saw it all.',
  );
  await addModelRule({ marker: 'I brought a chart', reply });
  const driver = await openAnswering(openApp, 'court', { rounds: 2 });
  await driver.captureStep('game-court', 'You argue');
  await driver.submitActions(...closingArguments);
  await driver.captureStep('game-court-litigant', 'The jury is voting');
  await driver.submitActions(null, null, ...chooseOptions(0, 1));
  await driver.page.getByText('The court finds').waitFor();
  await driver.captureStep('game-court-verdict', 'The court finds');
  await driver.endSteps(2);
  await driver.captureStep('game-court-waiting', 'Both sides');
  await driver.submitActions(null, null, ...closingArguments);
  await driver.captureStep('game-court-jury', 'Vote for Theo');
});

test('Who Said It', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'whosaid');
  await driver.captureStep('game-who-said-answer', 'Lock it in');
  await driver.submitActions(...writeTexts('Cheese, obviously'));
  await driver.captureStep('game-who-said-waiting', 'Waiting for');
  await driver.submitActions(null, ...writeTexts('A long nap', 'Ask my lawyer', 'Yes'));
  await driver.page.getByRole('radio').first().click();
  await driver.captureStep('game-who-said', 'Who said it?');
  await driver.submitActions({
    authorGuesses: driver.users.map(() => driver.users[1]?.id ?? null),
  });
  await driver.endSteps();
  await driver.captureStep('game-who-said-reveal', 'Guessed by');
});

test('Well, That Escalated', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'escalated', { rounds: 2 });
  await driver.submitActions(...writeTexts('A goose walked in.', 'It had a lawyer.'));
  await driver.captureStep('game-escalated-waiting', 'Theo is writing');
  await driver.submitActions(null, null, ...writeTexts('The lawyer was two geese.', 'We ran.'));
  await driver.captureStep('game-escalated-vote', 'Vote for the best');
  await driver.submitActions(...chooseOptions(2, 2, 0, 2));
  await driver.captureStep('game-escalated-reveal', '3 votes');
  await driver.endSteps(2);
  await driver.submitActions(
    null,
    ...writeTexts('Honking filled the sky.', 'Mom called.', 'Oh no.'),
  );
  await driver.captureStep('game-escalated', 'What happens next?');
  await driver.endSteps(3);
  await driver.captureStep('game-escalated-podium', 'Your story');
});
