import { expect, type Page } from '@playwright/test';

import type { components } from '../../src/api/schema';
import { runSql } from './database';
import { createLobby, readGame, startGame, submitAction } from './games';
import { captureScreen } from './screenshots';
import type { TestUser } from './users';

type Schemas = components['schemas'];
type Action = Schemas['GameAction'];

export type OpenApp = (user: TestUser, path: string) => Promise<Page>;

interface GameOptions extends Partial<Schemas['NewGame']> {
  /** The page belongs to the first player. The others act through the API. */
  names?: string[];
}

export const chooseOptions = (...indexes: number[]) =>
  indexes.map((optionIndex) => ({ optionIndex }));
export const writeTexts = (...texts: string[]) => texts.map((text) => ({ text }));

/** Opens a game's lobby, and returns the functions that step through the game and capture it. */
export async function openLobby(
  openApp: OpenApp,
  type: Schemas['Game']['type'],
  { names = ['Sam', 'Noor', 'Theo', 'Ines'], ...settings }: GameOptions = {},
) {
  const lobby = await createLobby(type, names, settings);
  const { game, users } = lobby;
  const viewer = users[0] as TestUser;
  const page = await openApp(viewer, lobby.path);
  await expect(page.getByText(/^Lobby/)).toBeVisible();

  // The deadline is moved in the database, because a capture takes longer than a short step.
  const moveDeadline = (interval: string) =>
    runSql(
      `UPDATE games SET due_at = now() + $2::interval,
         state = jsonb_set(state, '{deadline_at}', to_jsonb(now() + $2::interval)) WHERE id = $1`,
      [game.id, interval],
    );
  return {
    ...lobby,
    page,
    startGame: () => startGame(viewer, game),
    /** A read applies the overdue deadline. */
    endSteps: async (stepCount = 1) => {
      for (let index = 0; index < stepCount; index += 1) {
        await moveDeadline('0 seconds');
        await readGame(viewer, game);
      }
    },
    /** Submits each action as the player at the same index, skipping nulls. */
    submitActions: async (...actions: (Action | null)[]) => {
      for (const [index, action] of actions.entries()) {
        if (action) await submitAction(users[index] as TestUser, game, action);
      }
    },
    captureStep: async (name: string, visibleText: string | RegExp, capturedPage = page) => {
      if ((await readGame(viewer, game)).deadlineAt) await moveDeadline('90 seconds');
      const text = capturedPage.getByText(visibleText).filter({ visible: true }).first();
      await expect(text).toBeVisible();
      await captureScreen(capturedPage, name);
    },
  };
}

/** Opens a game at its first answering step. */
export async function openAnswering(...parameters: Parameters<typeof openLobby>) {
  const driver = await openLobby(...parameters);
  await driver.startGame();
  await driver.endSteps();
  return driver;
}
