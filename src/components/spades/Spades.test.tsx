import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { GameSnapshot } from '../../api/games';
import { GameScreen } from '../../screens/games/GameScreen';
import { apiMock } from '../../testing/apiMock';
import { buildGame, buildGamePlayer } from '../../testing/games';
import { createRealtimeSetup } from '../../testing/messaging';
import { renderScreen } from '../../testing/render';
import { GameResultCard } from '../games/GameCard';
import type { SpadesView } from './table';

const PLAYERS = ['Sam', 'Noor', 'Theo', 'Ines'].map((name) => buildGamePlayer(name));

/** Sam is to follow a heart. */
const VIEW: SpadesView = {
  stage: 'playing',
  targetScore: 300,
  mySeat: 0,
  dealerSeat: 2,
  turnSeat: 0,
  seats: PLAYERS.map(({ id }) => ({ playerId: id, bid: 3, trickCount: 1 })),
  hand: ['AS', 'QH', '7H', 'TC'],
  legalCards: ['QH', '7H'],
  suggestedBid: null,
  trick: { plays: [{ seat: 3, card: '4H' }], winnerSeat: null },
  lastTrick: null,
  spadesBroken: false,
  teams: [
    { score: 311, bags: 1 },
    { score: -60, bags: 0 },
  ],
  handResults: [],
};

const TEAM_RESULT = {
  bids: [3, 2],
  trickCounts: [4, 4],
  contractPoints: 50,
  nilPoints: 0,
  bagPoints: 3,
  bagPenalty: -100,
  points: -47,
  score: 111,
  bags: 1,
};

function buildSpadesGame(view: Partial<SpadesView>, fields: Partial<GameSnapshot>) {
  const views = { spades: { ...VIEW, ...view } };
  return buildGame({ type: 'spades', minPlayers: 4, players: PLAYERS, views, ...fields });
}

async function renderSpades(view: Partial<SpadesView> = {}, fields: Partial<GameSnapshot> = {}) {
  const { server, renderOptions } = createRealtimeSetup();
  const game = buildSpadesGame(view, fields);
  apiMock.onGet('/api/v1/chats/chat-1/games/game-1').reply(200, game);
  server.handle('game:answer', () => game);
  renderScreen(GameScreen, { chatId: 'chat-1', gameId: 'game-1' }, renderOptions);
  await screen.findByRole('heading', { name: 'Spades' });
  return server;
}

async function expectAction(server: Awaited<ReturnType<typeof renderSpades>>, optionIndex: number) {
  await waitFor(() =>
    expect(server.receivedEvents).toMatchObject([{ payload: { action: { optionIndex } } }]),
  );
}

it('shows the sum of the bids while the players bid', async () => {
  await renderSpades({ stage: 'bidding', turnSeat: 1, legalCards: [] });

  expect(screen.getByText('12')).toBeTruthy();
});

it('enables only the legal cards', async () => {
  await renderSpades();

  const enabledCards = await screen.findAllByRole('radio', { disabled: false });

  expect(enabledCards.map((card) => card.props.accessibilityLabel)).toEqual([
    'Queen of hearts',
    '7 of hearts',
  ]);
});

it('plays a card by its index in the hand after a second tap', async () => {
  const server = await renderSpades();

  fireEvent.press(await screen.findByRole('radio', { name: '7 of hearts', disabled: false }));
  expect(server.receivedEvents).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Play the 7 of hearts' }));

  await expectAction(server, 2);
});

it('clears a selection that was made in an earlier turn', async () => {
  const server = await renderSpades();
  fireEvent.press(await screen.findByRole('radio', { name: '7 of hearts', disabled: false }));

  act(() => server.emit('game:state', buildSpadesGame({}, { version: 9, step: 7 })));

  expect(await screen.findByRole('radio', { name: '7 of hearts', checked: false })).toBeTruthy();
});

it('names the suit to follow', async () => {
  await renderSpades();

  expect(screen.getByText('Your turn · play a heart')).toBeTruthy();
});

it('bids nil', async () => {
  const server = await renderSpades({ stage: 'bidding', legalCards: [], suggestedBid: 1 });

  fireEvent.press(screen.getByRole('button', { name: 'Decrease bid' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Bid nil', disabled: false }));

  await expectAction(server, 0);
});

it('does not count a nil bidder’s tricks towards the contract', async () => {
  const seats = VIEW.seats.map((seat, index) => (index === 0 ? { ...seat, bid: 0 } : seat));

  await renderSpades({ seats });

  expect(screen.getByText(/1 of 3 tricks/)).toBeTruthy();
});

it('shows a watcher the table and no hand', async () => {
  await renderSpades({ mySeat: null, hand: [], legalCards: [] });

  expect(screen.getByLabelText('Ines played the 4 of hearts')).toBeTruthy();
  expect(screen.queryByLabelText('Your hand')).toBeNull();
});

it('takes another player’s seat in the lobby', async () => {
  const server = await renderSpades({ stage: 'seating' }, { state: 'lobby' });

  fireEvent.press(await screen.findByRole('button', { name: 'Swap seats with Ines' }));

  await expectAction(server, 3);
});

it('shows the bag penalty on the score sheet after a hand', async () => {
  const handResults = [{ teams: [TEAM_RESULT, { ...TEAM_RESULT, bagPenalty: 0 }] }];

  await renderSpades({ stage: 'hand_scored', handResults }, { state: 'reveal' });

  expect(screen.getByText('Ten bags')).toBeTruthy();
  expect(screen.getByText('−100')).toBeTruthy();
});

it.each([
  [[120, 80], 'You and Theo lead by 40, with 180 to go.'],
  [[305, 305], 'Tied at 305.'],
  [[301, 320], 'That’s 300. Noor and Ines take the game!'],
])('comments on the scores %p after a hand', async (scores, expectedComment) => {
  const teams = scores.map((score) => ({ score, bags: 0 }));

  await renderSpades({ stage: 'hand_scored', teams }, { state: 'reveal' });

  expect(screen.getByText(expectedComment)).toBeTruthy();
});

it('ranks the two teams on the podium', async () => {
  await renderSpades({ stage: 'hand_scored' }, { state: 'finished' });

  expect(screen.getByRole('heading', { name: 'You and Theo win!' })).toBeTruthy();
  expect(screen.getAllByLabelText(/^Place/).map(({ props }) => props['aria-label'])).toEqual([
    'Place 2: Noor and Ines, -60 pts',
    'Place 1: You and Theo, 311 pts',
  ]);
});

it('lists the two teams on the result card', async () => {
  const game = buildSpadesGame({}, { state: 'finished' });
  apiMock.onGet('/api/v1/chats/chat-1/games/game-1').reply(200, game);
  const { renderOptions } = createRealtimeSetup();

  renderScreen(() => <GameResultCard chatId="chat-1" cardId="game-1" />, undefined, renderOptions);

  expect(await screen.findAllByText(/^(You and Theo|Noor and Ines)$/)).toHaveLength(2);
});
