import { captureScreen, expect, runSql, test, type TestUser } from '../support';
import { playOtherSeats, playSpadesTurn, pressButton, readSpadesView } from '../support/gameNight';
import { createLobby, startGame } from '../support/games';

test.describe.configure({ timeout: 240_000 });

test('Spades', async ({ openApp }) => {
  const lobby = await createLobby('spades', ['Sam', 'Noor', 'Theo', 'Ines'], { timerSeconds: 90 });
  const sam = lobby.users[0] as TestUser;
  const page = await openApp(sam, lobby.path);
  const updateState = (key: string, value: unknown) =>
    runSql(`UPDATE games SET state = jsonb_set(state, $2, $3::jsonb) WHERE id = $1`, [
      lobby.game.id,
      [key],
      JSON.stringify(value),
    ]);
  // A read applies an overdue deadline, so that the capture does not wait for each pause.
  const endStep = async () => {
    await updateState('deadline_at', new Date(0));
    await runSql('UPDATE games SET due_at = now() WHERE id = $1', [lobby.game.id]);
    return readSpadesView(lobby, sam);
  };

  await expect(page.getByText('Team 1')).toBeVisible();
  await captureScreen(page, 'spades-lobby');
  await startGame(sam, lobby.game);
  await playOtherSeats(lobby);
  await expect(page.getByText('How many tricks will you take?')).toBeVisible();
  await captureScreen(page, 'spades-bidding');

  await playSpadesTurn(lobby, 0);
  await playOtherSeats(lobby);
  await expect(page.getByText(/^Your (turn|lead)/)).toBeVisible();
  await captureScreen(page, 'spades-first-trick');

  let view = await endStep();
  while (view.hand.length > 8 || view.turnSeat !== 0) view = await endStep();
  await expect(page.getByRole('radio')).toHaveCount(8);
  await page.getByRole('radio', { disabled: false }).first().press('Enter');
  await captureScreen(page, 'spades-selected');
  await pressButton(page, 'Last trick');
  await captureScreen(page, 'spades-last-trick');

  while (view.stage !== 'hand_scored') view = await endStep();
  await expect(page.getByRole('table')).toBeVisible();
  await captureScreen(page, 'spades-score-sheet');

  const scores = [312, 247];
  await updateState(
    'teams',
    scores.map((score) => ({ score, bags: 2 })),
  );
  await updateState(
    'players',
    lobby.users.map(({ id }, index) => ({ id, score: scores[index % 2] })),
  );
  await endStep();
  await expect(page.getByText('You and Theo win!')).toBeVisible();
  await captureScreen(page, 'spades-podium');
  await pressButton(page, 'Back to chat');
  await expect(page.getByRole('button', { name: 'See the podium' })).toBeVisible();
  await captureScreen(page, 'spades-result-card');
});
