import { useTranslation } from 'react-i18next';

import { isGameOver, type Game } from '../../api/games';
import { formatProgress } from '../../components/games/catalog';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useIsConnected } from '../realtime/useIsConnected';
import { useJoinGame } from './useGameMutations';

/** Describes the way into `game` from outside it: its status line and its main button. */
export function useGameEntry(game: Game) {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();
  const userId = useCurrentUserId();
  const isConnected = useIsConnected();
  const join = useJoinGame(game.id);
  const me = game.players.find(({ id }) => id === userId);
  const joinsOnPress = game.canJoin && isConnected;

  const getStatusText = () => {
    if (game.state === 'finished' || game.state === 'abandoned') return t(`card.${game.state}`);
    if (game.state === 'lobby') {
      return t('card.lobby', { players: t('players', { count: game.players.length }) });
    }
    return formatProgress(game);
  };
  const getButtonLabel = () => {
    if (isGameOver(game)) return t('card.podium');
    if (joinsOnPress) return t(me ? 'round.rejoin' : 'card.join');
    if (!me) return t('card.watch');
    if (game.state === 'lobby') return t('card.open');
    return t(me.isPending && game.state !== 'reveal' ? 'card.yourTurn' : 'card.return');
  };
  const openGame = () => navigation.navigate('Game', { chatId: game.chatId, gameId: game.id });

  return {
    statusText: getStatusText(),
    buttonLabel: getButtonLabel(),
    canWatchInstead: joinsOnPress && game.state !== 'lobby',
    openGame,
    enterGame: () => {
      if (joinsOnPress) join.mutate();
      openGame();
    },
  };
}
