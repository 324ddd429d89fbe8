import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useSyncExternalStore } from 'react';

import { buildHostResultQuery, hostContentQuery } from '../../api/hostMode';
import { createHostGame, type HostGameSetup } from '../../host-mode/setup';
import type { HostAction, HostContent } from '../../host-mode/types';
import {
  dispatchHostAction,
  EMPTY_ACCOUNT,
  setPlayerNames,
  startHostGame,
  useHostModeStore,
  type HostModeAccount,
} from '../../stores/hostModeStore';
import { useCurrentUserId } from '../account/useCurrentUser';

export function useHostContentQuery() {
  return useQuery(hostContentQuery);
}

export function useHostResultQuery(chatId: string, resultId: string) {
  return useQuery(buildHostResultQuery(chatId, resultId));
}

/** Selects from what this phone stores for the signed-in user. */
export function useHostAccount<Value>(selectValue: (account: HostModeAccount) => Value): Value {
  const userId = useCurrentUserId();
  return useHostModeStore(({ accounts }) => selectValue(accounts[userId] ?? EMPTY_ACCOUNT));
}

export function useIsHostStoreLoaded(): boolean {
  const { onFinishHydration, hasHydrated } = useHostModeStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

export function usePlayerNames() {
  const userId = useCurrentUserId();
  const playerNames = useHostAccount((account) => account.playerNames);
  return [playerNames, (names: string[]) => setPlayerNames(userId, names)] as const;
}

export function useHostDispatch() {
  const userId = useCurrentUserId();
  return useCallback((action: HostAction) => dispatchHostAction(userId, action), [userId]);
}

export function useStartHostGame() {
  const userId = useCurrentUserId();
  return (setup: HostGameSetup, content: HostContent) =>
    startHostGame(userId, (usedPrompts) =>
      createHostGame(setup, { id: randomUUID(), content, usedPrompts, random: Math.random }),
    );
}
