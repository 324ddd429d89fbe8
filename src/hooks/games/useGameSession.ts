import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode } from '../../api/ApiError';
import {
  getCountdown,
  type Countdown,
  type Game,
  type GameAction,
  type GamePlayer,
  type GameSnapshot,
} from '../../api/games';
import { shortenName } from '../../components/games/shortenName';
import { playHaptic } from '../../services/haptics';
import { showErrorToast } from '../../stores/toastStore';
import { formatNames } from '../../utils/formatNames';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useIsConnected } from '../realtime/useIsConnected';
import { useSocket } from '../realtime/useSocket';
import { useIsOnline } from '../useIsOnline';
import { storeGame } from './gameCache';

export interface GameSession {
  game: Game;
  /** Undefined for a watcher. */
  me: GamePlayer | undefined;
  countdown: Countdown | null;
  /** False while offline or reconnecting, when the game is read-only. */
  isLive: boolean;
  /** True if the current step waits for the viewer and an action can be sent. */
  canAct: boolean;
  /** The action on its way to the server, so that a control locks in at once. */
  pendingAction: GameAction | undefined;
  submitAction: (action: GameAction) => void;
  getPlayer: (playerId: string) => GamePlayer | undefined;
  /** Returns the display name, shortened for a sentence. */
  getName: (playerId: string) => string;
  getNames: (playerIds: string[]) => string;
  /** Returns the display name or "You", for a label. */
  getLabel: (playerId: string) => string;
}

export const GameSessionContext = createContext<GameSession | null>(null);

export function useGameSession(): GameSession {
  const session = useContext(GameSessionContext);
  if (!session) throw new Error('useGameSession requires a GameSessionContext provider.');
  return session;
}

export function useCreateGameSession(game: Game): GameSession {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const socket = useSocket();
  const userId = useCurrentUserId();
  const isConnected = useIsConnected();
  const isLive = useIsOnline() && isConnected;

  const submission = useMutation({
    mutationFn: async ({ isVote, ...payload }: Submission) => {
      const eventName = isVote ? 'game:vote' : 'game:answer';
      const snapshot = await socket.request<GameSnapshot>(eventName, {
        gameId: game.id,
        ...payload,
      });
      storeGame(queryClient, snapshot);
    },
    retry: (failureCount, error) =>
      failureCount === 0 && error instanceof ApiError && error.isTransient,
    meta: { handlesError: true },
    onError: (error, { action }) => {
      // A reveal that ended by its deadline has done what `isReady` asked for.
      const hasStepEnded = hasErrorCode(error, 'step_closed') || hasErrorCode(error, 'game_over');
      if (!(action.isReady && hasStepEnded)) showErrorToast(error);
    },
  });
  const pendingAction =
    submission.isPending && submission.variables.step === game.step
      ? submission.variables.action
      : undefined;

  const getPlayer = (playerId: string) => game.players.find(({ id }) => id === playerId);
  const getFullName = (playerId: string) => getPlayer(playerId)?.displayName || t('deletedUser');
  const getName = (playerId: string) => shortenName(getFullName(playerId));
  const me = getPlayer(userId);

  return {
    game,
    me,
    countdown: getCountdown(game),
    isLive,
    canAct: isLive && !!me?.isPending && !pendingAction,
    pendingAction,
    submitAction: (action) => {
      playHaptic('medium');
      const isVote = game.state === 'voting' || game.state === 'reveal';
      submission.mutate({ isVote, action, step: game.step, clientId: randomUUID() });
    },
    getPlayer,
    getName,
    getNames: (playerIds) => formatNames(playerIds.map(getName)),
    getLabel: (playerId) => (playerId === userId ? t('you') : getFullName(playerId)),
  };
}

interface Submission {
  isVote: boolean;
  action: GameAction;
  step: number;
  clientId: string;
}
