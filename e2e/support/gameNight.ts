import { expect, type Page } from '@playwright/test';

import type { components } from '../../src/api/schema';
import { readGame, submitAction, type Lobby } from './games';
import type { TestUser } from './users';

export async function readSpadesView(
  { game }: Lobby,
  user: TestUser,
): Promise<components['schemas']['SpadesView']> {
  const { views } = await readGame(user, game);
  if (!views.spades) throw new Error(`Game ${game.id} has no Spades view`);
  return views.spades;
}

/** Bids or plays through the API for the seat whose turn it is. Seats follow `lobby.users`. */
export async function playSpadesTurn(lobby: Lobby, seatIndex: number): Promise<void> {
  const user = lobby.users[seatIndex] as TestUser;
  const { suggestedBid, hand, legalCards } = await readSpadesView(lobby, user);
  const optionIndex = suggestedBid ?? hand.indexOf(legalCards[0] ?? '');
  await submitAction(user, lobby.game, { optionIndex });
}

/** Plays the other seats until it is the turn of seat 0 or the trick is complete. */
export async function playOtherSeats(lobby: Lobby): Promise<void> {
  for (;;) {
    const { turnSeat } = await readSpadesView(lobby, lobby.users[0] as TestUser);
    if (turnSeat === null || turnSeat === 0) return;
    await playSpadesTurn(lobby, turnSeat);
  }
}

/**
 * Replaces the browser's speech APIs, because Chromium's recognizer calls an outside service.
 * Speech then ends at once, and `emitSpeechEvent` plays the microphone.
 */
export async function installSpeechStandIn(page: Page): Promise<void> {
  const script = `
    speechSynthesis.speak = (utterance) => setTimeout(() => utterance.onend({}));
    window.webkitSpeechRecognition = class extends EventTarget {
      start() { window.activeRecognition = this; }
      abort() { window.activeRecognition = null; }
    };`;
  await page.addInitScript(script);
  await page.evaluate(script);
}

export async function emitSpeechEvent(page: Page, type: string, fields: object): Promise<void> {
  await expect(page.getByText(/^Listening/)).toBeVisible();
  await page.evaluate(
    `activeRecognition.dispatchEvent(
       Object.assign(new Event(${JSON.stringify(type)}), ${JSON.stringify(fields)}))`,
  );
}

export function emitTranscript(page: Page, transcript: string): Promise<void> {
  const result = { isFinal: true, length: 1, 0: { transcript, confidence: 1 } };
  return emitSpeechEvent(page, 'result', { resultIndex: 0, results: [result] });
}

export async function addPlayers(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByLabel('Player’s name').fill(name);
    await page.getByLabel('Player’s name').press('Enter');
  }
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}
