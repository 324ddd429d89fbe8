import { runSql, test, type TestUser } from '../support';
import { playOtherSeats, playSpadesTurn, pressButton, readSpadesView } from '../support/gameNight';
import { openLobby } from '../support/gameScreenshots';
import { ARABIC_NAME, LONG_WORD_NAME } from '../support/names';

test('Spades', async ({ openApp }) => {
  const driver = await openLobby(openApp, 'spades', { timerSeconds: 90 });
  const { page } = driver;
  const updateState = (key: string, value: unknown) =>
    runSql(`UPDATE games SET state = jsonb_set(state, $2, $3::jsonb) WHERE id = $1`, [
      driver.game.id,
      [key],
      JSON.stringify(value),
    ]);
  const readView = () => readSpadesView(driver, driver.users[0] as TestUser);
  const advanceUntil = async (
    isReached: (view: Awaited<ReturnType<typeof readView>>) => boolean,
  ) => {
    while (!isReached(await readView())) await driver.endSteps();
  };

  await driver.captureStep('spades-lobby', 'Team 1');
  await driver.startGame();
  await playOtherSeats(driver);
  await driver.captureStep('spades-bidding', 'How many tricks will you take?');
  await playSpadesTurn(driver, 0);
  await playOtherSeats(driver);
  await driver.captureStep('spades-first-trick', /^Your (turn|lead)/);
  await advanceUntil(({ stage }) => stage === 'trick_won');
  await driver.captureStep('spades-trick-won', /takes? the trick/);

  await advanceUntil(({ hand, turnSeat }) => hand.length === 8 && turnSeat === 0);
  await page.getByRole('radio').nth(8).waitFor({ state: 'detached' });
  await page.getByRole('radio', { disabled: false }).first().press('Enter');
  await driver.captureStep('spades-selected', /^Play the/);
  await pressButton(page, 'Last trick');
  await driver.captureStep('spades-last-trick', 'Won');
  await advanceUntil(({ stage }) => stage === 'hand_scored');
  await driver.captureStep('spades-score-sheet', 'This hand');

  const scores = [312, 247];
  await updateState(
    'teams',
    scores.map((score) => ({ score, bags: 2 })),
  );
  await updateState(
    'players',
    driver.users.map(({ id }, index) => ({ id, score: scores[index % 2] })),
  );
  await driver.endSteps();
  await driver.captureStep('spades-podium', 'You and Theo win!');
  await pressButton(page, 'Back to chat');
  await driver.captureStep('spades-result-card', 'See the podium');
});

test('Spades with long names', async ({ openApp }) => {
  const names = ['Sam', LONG_WORD_NAME, 'Theo', ARABIC_NAME];
  const driver = await openLobby(openApp, 'spades', { names, timerSeconds: 90 });
  await driver.startGame();
  await playOtherSeats(driver);
  await playSpadesTurn(driver, 0);
  await playOtherSeats(driver);
  await playSpadesTurn(driver, 0);
  await driver.captureStep('spades-long-names', /is playing|the trick/);
});
