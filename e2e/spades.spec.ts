import { expect, test, type TestUser } from './support';
import { playOtherSeats, pressButton, readSpadesView } from './support/gameNight';
import { createLobby } from './support/games';

/** A card inside a JSON string, at any depth of escaping. */
const CARD_PATTERN = /(?<=")[2-9TJQKA][SHCD](?=\\*")/g;

test('acceptance 5: player 1’s device receives only player 1’s 13 cards', async ({ openApp }) => {
  const lobby = await createLobby('spades', ['Sam', 'Noor', 'Theo', 'Ines']);
  const sam = lobby.users[0] as TestUser;
  const page = await openApp(sam, lobby.path);
  const frames: string[] = [];
  const responseBodies: Promise<string>[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(payload.toString())),
  );
  page.on('response', (response) => {
    // A body is unreadable only if a navigation aborted it, and the page did not receive it either.
    if (response.url().includes('/api/')) responseBodies.push(response.text().catch(() => ''));
  });
  const findReceivedCards = async () =>
    new Set([...frames, ...(await Promise.all(responseBodies))].join().match(CARD_PATTERN));
  const handCards = page.getByRole('group', { name: 'Your hand' }).getByRole('radio');

  await page.goto(lobby.path);
  await pressButton(page, 'Start game');
  await expect(handCards).toHaveCount(13);
  // A reload discards the response bodies that have not been read.
  await Promise.all(responseBodies);
  await page.reload();
  await expect(handCards).toHaveCount(13);

  const { hand } = await readSpadesView(lobby, sam);
  expect(await findReceivedCards()).toEqual(new Set(hand));

  await playOtherSeats(lobby);
  await pressButton(page, /^Bid \d+$/);
  await expect(page.getByRole('group', { name: /^You: bid/ })).toBeVisible();
  await playOtherSeats(lobby);
  await handCards
    .and(page.getByRole('radio', { disabled: false }))
    .last()
    .press('Enter');
  await pressButton(page, /^Play the/);
  await expect(handCards).toHaveCount(12);
  await playOtherSeats(lobby);
  await pressButton(page, 'Last trick');

  const { lastTrick } = await readSpadesView(lobby, sam);
  const playedCards = lastTrick?.plays.map(({ card }) => card) ?? [];
  expect(frames.join()).toContain('game:state');
  expect(await findReceivedCards()).toEqual(new Set([...hand, ...playedCards]));
});
