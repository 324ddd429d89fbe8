import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import type { GameSnapshot } from '../../api/games';
import { useToastStore } from '../../stores/toastStore';
import { apiMock } from '../../testing/apiMock';
import { buildGame, buildGamePlayer } from '../../testing/games';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderScreen } from '../../testing/render';
import { GameScreen } from './GameScreen';

const GAME_URL = '/api/v1/chats/chat-1/games/game-1';
const IN_TWO_SECONDS = '2027-01-08T20:00:12Z';

async function renderGame(game: GameSnapshot) {
  const { server, renderOptions } = createRealtimeSetup();
  apiMock.onGet(GAME_URL).reply(200, game);
  server.handle('game:answer', () => game);
  renderScreen(GameScreen, { chatId: 'chat-1', gameId: 'game-1' }, renderOptions);
  await screen.findByLabelText('Rules and options');
  return server;
}

function refuseLateAction(): never {
  throw new ApiError({ code: 'step_closed', message: 'Step 2 is not the current step.' });
}

const advanceTime = (milliseconds: number) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T20:00:10Z') }));
afterEach(() => jest.useRealTimers());

it('shows 20 seconds when the device clock is 5 minutes fast and 10 have elapsed', async () => {
  jest.setSystemTime(new Date('2027-01-08T20:05:10Z'));

  await renderGame(buildGame());

  expect(screen.getByRole('timer', { name: '20 seconds left' })).toBeTruthy();
});

it('sends an answer with the step that it responds to', async () => {
  const server = await renderGame(buildGame());

  fireEvent.press(screen.getByRole('button', { name: 'Oslo' }));

  await waitFor(() =>
    expect(server.receivedEvents).toMatchObject([
      { name: 'game:answer', payload: { gameId: 'game-1', step: 2, action: { optionIndex: 1 } } },
    ]),
  );
});

it('resends an unacknowledged answer with the same client id', async () => {
  const server = await renderGame(buildGame());
  server.dropNextAcknowledgement();

  fireEvent.press(screen.getByRole('button', { name: 'Oslo' }));
  await advanceTime(1100);

  expect(server.receivedEvents).toHaveLength(2);
  expect(server.receivedEvents[1]).toEqual(server.receivedEvents[0]);
});

it('tells a player that their answer was too late', async () => {
  const server = await renderGame(buildGame());
  server.handle('game:answer', refuseLateAction);

  fireEvent.press(screen.getByRole('button', { name: 'Oslo' }));
  await advanceTime(100);

  expect(useToastStore.getState().toast).not.toBeNull();
});

it('shows no error for Next pressed as the reveal ends', async () => {
  const server = await renderGame(buildGame({ state: 'reveal' }));
  server.handle('game:vote', refuseLateAction);

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await advanceTime(100);

  expect(server.receivedEvents).toHaveLength(1);
  expect(useToastStore.getState().toast).toBeNull();
});

it('ignores a snapshot that arrives after a newer one', async () => {
  const server = await renderGame(buildGame());

  act(() => {
    server.emit('game:state', buildGame({ version: 3, round: 3 }));
    server.emit('game:state', buildGame({ version: 2, round: 2 }));
  });

  expect(await screen.findByText('Round 3 of 5')).toBeTruthy();
});

it('reads the game when no event follows the deadline', async () => {
  await renderGame(buildGame({ deadlineAt: IN_TWO_SECONDS }));
  apiMock.onGet(GAME_URL).reply(200, buildGame({ version: 2, round: 2 }));

  await advanceTime(3600);

  expect(await screen.findByText('Round 2 of 5')).toBeTruthy();
});

it('is read-only while offline', async () => {
  await renderGame(buildGame());

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Oslo' })).toBeDisabled();
});

it('lets a watcher join for the next round', async () => {
  const noor = buildGamePlayer('Noor');
  const lateSam = buildGamePlayer('Sam', { status: 'waiting', isPending: false });
  const server = await renderGame(buildGame({ canJoin: true, players: [noor] }));
  server.handle('game:join', () => buildGame({ version: 2, players: [noor, lateSam] }));

  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  expect(await screen.findByText('You’re in from the next round.')).toBeTruthy();
});

it('submits a typed answer just before the deadline', async () => {
  const view = { sentence: 'Bring ____.', maxLength: 80, myAnswer: null, entries: [] };
  const server = await renderGame(
    buildGame({ type: 'fillin', views: { fillin: view }, deadlineAt: IN_TWO_SECONDS }),
  );

  fireEvent.changeText(screen.getByLabelText('Your answer'), 'a goose');
  await advanceTime(1000);

  expect(server.receivedEvents).toMatchObject([{ payload: { action: { text: 'a goose' } } }]);
});

it('shows the viewer’s points beside Next on a short screen', async () => {
  const players = [buildGamePlayer('Sam', { score: 450, roundPoints: 150 })];

  await renderGame(buildGame({ state: 'reveal', players }));

  expect(screen.getByText('Total: 450')).toBeTruthy();
});

it('marks no option of a voided question as correct', async () => {
  const { round } = buildGame().views.trivia!;
  const voidedRound = { ...round!, myOptionIndex: 1, correctIndex: 1, isVoided: true };
  const views = { trivia: { source: 'pack', round: voidedRound } } as const;

  await renderGame(buildGame({ state: 'reveal', views }));

  expect(screen.getByRole('button', { name: /^Oslo/ })).toHaveAccessibleName('Oslo');
});

it('lists the viewer first among the scores', async () => {
  await renderGame(buildGame({ players: [buildGamePlayer('Noor'), buildGamePlayer('Sam')] }));

  expect(screen.getAllByRole('listitem')[0]).toHaveAccessibleName('You: 0');
});

it('reminds a player of their bet while the performer answers', async () => {
  const view = {
    performerId: 'user-noor',
    category: 'Space',
    wagerIncrement: 10,
    question: 'Which planet is closest to the Sun?',
    options: ['Mercury', 'Venus'],
    bets: [{ playerId: 'user-sam', wager: 50, predictsCorrect: false }],
    performerOptionIndex: null,
    correctIndex: null,
    isCancelled: false,
    toppedUpIds: [],
  };

  await renderGame(buildGame({ type: 'betonme', views: { betonme: view } }));

  expect(screen.getByText('You bet 50 chips that Noor gets it wrong.')).toBeTruthy();
});

describe('Who Said It', () => {
  const quote = {
    text: 'Cheese',
    isMine: false,
    myGuessId: null,
    authorId: null,
    correctGuesserIds: [],
  };
  const view = {
    question: 'What is your battle cry?',
    maxLength: 100,
    myAnswer: null,
    candidateIds: ['user-noor', 'user-theo'],
    quotes: [quote, { ...quote, text: 'Naps' }],
  };
  const players = ['Sam', 'Noor', 'Theo'].map((name) => buildGamePlayer(name));

  it('counts the answers that have no guess yet', async () => {
    await renderGame(
      buildGame({ type: 'whosaid', state: 'voting', players, views: { whosaid: view } }),
    );

    fireEvent.press(screen.getByRole('radio', { name: 'Noor said “Cheese”' }));

    expect(screen.getByRole('button', { name: 'Match 1 more answer' })).toBeDisabled();
  });

  it('collapses the candidates of a large group to the selected one', async () => {
    const candidateIds = ['user-noor', 'user-theo', 'user-ines', 'user-kit'];
    const views = { whosaid: { ...view, candidateIds } };
    await renderGame(buildGame({ type: 'whosaid', state: 'voting', players, views }));

    fireEvent.press(screen.getByRole('radio', { name: 'Noor said “Cheese”' }));

    expect(screen.getAllByRole('radio', { name: /“Cheese”/ })).toHaveLength(1);
  });

  it('clears a guess that is pressed again', async () => {
    await renderGame(
      buildGame({ type: 'whosaid', state: 'voting', players, views: { whosaid: view } }),
    );
    fireEvent.press(screen.getByRole('radio', { name: 'Noor said “Cheese”' }));

    fireEvent.press(screen.getByRole('radio', { name: 'Noor said “Cheese”' }));

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('shows the viewer’s wrong guess at the reveal', async () => {
    const quotes = [{ ...quote, authorId: 'user-noor', myGuessId: 'user-theo' }];
    const views = { whosaid: { ...view, quotes } };

    await renderGame(buildGame({ type: 'whosaid', state: 'reveal', players, views }));

    expect(screen.getByText('You guessed Theo')).toBeTruthy();
  });
});

it('says when the questions come from the packs instead of the topic', async () => {
  const views = { trivia: { source: 'fallback', round: null } } as const;

  await renderGame(buildGame({ state: 'lobby', views }));

  expect(screen.getByText(/couldn’t write questions on that topic/)).toBeTruthy();
});

it('keeps a lobby from starting below the minimum player count', async () => {
  await renderGame(buildGame({ type: 'fillin', state: 'lobby', minPlayers: 3, views: {} }));

  expect(screen.getByRole('button', { name: 'Waiting for 1 more player' })).toBeDisabled();
});

it('offers a retry when the game does not load', async () => {
  apiMock.onGet(GAME_URL).reply(500);
  const { renderOptions } = createRealtimeSetup();

  renderScreen(GameScreen, { chatId: 'chat-1', gameId: 'game-1' }, renderOptions);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
});

it('offers the way back to the chat when the game does not exist', async () => {
  apiMock.onGet(GAME_URL).reply(404, { code: 'game_not_found', message: '', details: {} });
  const { renderOptions } = createRealtimeSetup();

  renderScreen(GameScreen, { chatId: 'chat-1', gameId: 'game-1' }, renderOptions);

  expect(await screen.findByRole('button', { name: 'Back to chat' })).toBeTruthy();
});
