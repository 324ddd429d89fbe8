import {
  addModelRule,
  captureScreen,
  createChat,
  createUser,
  emitEvent,
  expect,
  findChatId,
  signInDemoUser,
  test,
  type TestUser,
} from '../support';
import { createGame, sendGameCommand, startGame } from '../support/games';
import { chooseOptions, openAnswering, openLobby, writeTexts } from '../support/gameScreenshots';
import { ARABIC_NAME, LONG_WORD_NAME } from '../support/names';

const LARGE_GROUP = ['Sam', LONG_WORD_NAME, ARABIC_NAME, 'Noor', 'Theo', 'Ines', 'Kit', 'Lou'];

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

test('a lobby that lacks players', async ({ openApp }) => {
  const driver = await openLobby(openApp, 'fillin', { names: ['Sam'] });
  const { page, game } = driver;
  await driver.captureStep('game-lobby-waiting', 'Waiting for 2');
  await page.getByRole('button', { name: 'Rules and options' }).click();
  await driver.captureStep('game-menu', 'Leave game');
  await sendGameCommand(driver.users[0] as TestUser, game, 'end');
  await driver.captureStep('game-abandoned', 'This game has ended');
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await driver.captureStep('game-leaderboard-empty', 'No champion yet');
  await page.getByRole('button', { name: 'Pick a game' }).click();
  await page.getByRole('radio', { name: /^Spades/ }).click();
  await driver.captureStep('game-picker-too-few', 'Spades needs');
});

test('a member who is not playing', async ({ openApp }) => {
  const [sam, noor, theo] = [
    await createUser('Sam'),
    await createUser('Noor'),
    await createUser('Theo'),
  ];
  const chat = await createChat(noor, [sam, theo]);
  const game = await createGame(noor, chat.id, { type: 'wyr', rounds: 5, timerSeconds: 90 });
  await emitEvent(theo, 'game:join', { gameId: game.id });
  await startGame(noor, game);
  const page = await openApp(sam, `/chats/${chat.id}/games`);
  await expect(page.getByText('one game at a time')).toBeVisible();
  await captureScreen(page, 'game-picker-active');
  await page.goto(`/chats/${chat.id}`);
  await expect(page.getByRole('button', { name: 'Watch' })).toBeVisible();
  await captureScreen(page, 'game-card-live');
  await page.getByRole('button', { name: 'Watch' }).click();
  await expect(page.getByText('You’re watching')).toBeVisible();
  await captureScreen(page, 'game-watching');
  await page.getByRole('button', { name: 'Join', exact: true }).last().click();
  await expect(page.getByText('from the next round')).toBeVisible();
  await captureScreen(page, 'game-late-joiner');
});

test('a voided question', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'trivia', { rounds: 2 });
  await driver.submitActions(...chooseOptions(0, 1, 2, 3));
  await driver.submitActions({ voidsQuestion: true });
  await driver.captureStep('game-trivia-void-vote', 'You voted to void it');
  await driver.submitActions(null, { voidsQuestion: true }, { voidsQuestion: true });
  await driver.captureStep('game-trivia-voided', 'That question is void');
});

test('the court deliberates', async ({ openApp }) => {
  await addModelRule({ marker: 'I call my parrot', delay_seconds: 30 });
  const driver = await openAnswering(openApp, 'court');
  await driver.submitActions(...writeTexts('It has always been so.', 'I call my parrot.'));
  await driver.submitActions(null, null, ...chooseOptions(0, 1));
  await driver.captureStep('game-court-deliberating', 'is deliberating');
});

test('a game that is paused, offline or not loaded', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'wyr', { names: ['Sam', 'Noor'], rounds: 3 });
  const { page, game } = driver;
  await sendGameCommand(driver.users[1] as TestUser, game, 'leave');
  await driver.submitActions({ optionIndex: 0 });
  await driver.endSteps();
  await driver.captureStep('game-paused', 'Paused until');
  await page.context().setOffline(true);
  await driver.captureStep('game-offline', 'offline');
  await page.context().setOffline(false);

  const unknownGamePath = `/chats/${game.chatId}/games/${game.chatId}`;
  await page.route(`**/api/v1${unknownGamePath}`, () => undefined);
  await page.goto(unknownGamePath);
  await driver.captureStep('game-loading', /^Games$/);
  await page.unrouteAll();
  await page.reload();
  await driver.captureStep('game-not-found', 'isn’t here');
});

test('Most Likely To in a large group with long names', async ({ openApp }) => {
  const driver = await openLobby(openApp, 'mostlikely', { names: LARGE_GROUP });
  await driver.captureStep('game-large-lobby', 'Players · 8');
  await driver.startGame();
  await driver.endSteps();
  await driver.captureStep('game-large-most-likely', 'Who is most likely');
  const votedIndexes = [1, 2, 1, 1, 1, 2, 1, 3];
  await driver.submitActions(
    ...votedIndexes.map((index) => ({ playerId: driver.users[index]?.id })),
  );
  await driver.captureStep('game-large-most-likely-reveal', '5 votes');
  await driver.endSteps();
  await driver.captureStep('game-large-podium', 'Play again');
  await driver.page.getByRole('button', { name: 'Back to chat' }).click();
  await driver.captureStep('game-card-result', 'See the podium');
});

test('Trivia in a large group with long names', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'trivia', { names: LARGE_GROUP });
  await driver.submitActions(...chooseOptions(0, 1, 0, 0, 0, 0, 0, 2));
  await driver.captureStep('game-large-trivia-reveal', 'Bad question?');
});

test('Who Said It in a large group with long names', async ({ openApp }) => {
  const driver = await openAnswering(openApp, 'whosaid', { names: LARGE_GROUP });
  await driver.submitActions(
    ...writeTexts('Cheese', 'A nap', 'قطة تقود سيارة أجرة', 'Yes', 'No', 'Gary', 'Soup', 'Jazz'),
  );
  await driver.page.getByRole('radio').first().click();
  await driver.captureStep('game-large-who-said', 'Who said it?');
});
