import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schemas } from '../api/client';
import { reduceHostGame } from '../host-mode/reducer';
import { getUsedPrompts } from '../host-mode/setup';
import { hasPostableResult } from '../host-mode/turns';
import type { HostAction, HostGame } from '../host-mode/types';

const MAX_USED_PROMPT_COUNT = 600;

export interface PendingResult {
  chatId: string;
  body: Schemas['NewHostModeResult'];
}

export interface HostModeAccount {
  game: HostGame | null;
  playerNames: string[];
  usedPrompts: string[];
  pendingResults: PendingResult[];
  /** The id of the last game whose result the server refused for good. */
  refusedGameId: string | null;
}

interface HostModeState {
  accounts: Record<string, HostModeAccount>;
  isVoiceEnabled: boolean;
}

export const EMPTY_ACCOUNT: HostModeAccount = {
  game: null,
  playerNames: [],
  usedPrompts: [],
  pendingResults: [],
  refusedGameId: null,
};

export const useHostModeStore = create<HostModeState>()(
  persist((): HostModeState => ({ accounts: {}, isVoiceEnabled: true }), {
    name: 'emcee.hostMode',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // A stored game that is running was cut off by the app closing, so it comes back paused.
    onRehydrateStorage: () => (state) => {
      for (const userId of Object.keys(state?.accounts ?? {})) {
        dispatchHostAction(userId, { type: 'restore' });
      }
    },
  }),
);

function updateAccount(
  userId: string,
  getChanges: (account: HostModeAccount) => Partial<HostModeAccount>,
): void {
  useHostModeStore.setState(({ accounts }) => {
    const account = accounts[userId] ?? EMPTY_ACCOUNT;
    return { accounts: { ...accounts, [userId]: { ...account, ...getChanges(account) } } };
  });
}

export function removeHostModeAccount(userId: string): void {
  useHostModeStore.setState(({ accounts }) => ({
    accounts: Object.fromEntries(Object.entries(accounts).filter(([id]) => id !== userId)),
  }));
}

export function setVoiceEnabled(isVoiceEnabled: boolean): void {
  useHostModeStore.setState({ isVoiceEnabled });
}

export function setPlayerNames(userId: string, playerNames: string[]): void {
  updateAccount(userId, () => ({ playerNames }));
}

/** Removes the current game, and remembers its prompts so that the next game draws others. */
function discardHostGame(userId: string): void {
  updateAccount(userId, ({ game, usedPrompts }) => ({
    game: null,
    usedPrompts: [...usedPrompts, ...(game ? getUsedPrompts(game) : [])].slice(
      -MAX_USED_PROMPT_COUNT,
    ),
  }));
}

/** Replaces the current game with the one that `createGame` builds. */
export function startHostGame(
  userId: string,
  createGame: (usedPrompts: string[]) => HostGame,
): void {
  discardHostGame(userId);
  updateAccount(userId, ({ usedPrompts }) => ({ game: createGame(usedPrompts) }));
}

/** Applies `action`. A result is queued in the same write that finishes its game. */
export function dispatchHostAction(userId: string, action: HostAction): void {
  updateAccount(userId, ({ game, pendingResults }) => {
    if (game === null || game.phase === 'finished') return {};
    const nextGame = reduceHostGame(game, action, Date.now());
    if (!hasPostableResult(nextGame)) return { game: nextGame };
    const body = {
      clientId: nextGame.id,
      gameType: nextGame.type,
      localPlayers: nextGame.players.map(({ name, score }) => ({ name, score })),
    };
    return {
      game: nextGame,
      pendingResults: [...pendingResults, { chatId: nextGame.chatId, body }],
    };
  });
}

export function settlePendingResult(
  userId: string,
  gameId: string,
  outcome: 'posted' | 'refused',
): void {
  updateAccount(userId, ({ pendingResults, refusedGameId }) => ({
    pendingResults: pendingResults.filter(({ body }) => body.clientId !== gameId),
    refusedGameId: outcome === 'refused' ? gameId : refusedGameId,
  }));
}
