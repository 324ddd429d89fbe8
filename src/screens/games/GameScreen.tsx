import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import type { Game, GameType, GameViews } from '../../api/games';
import { EmptyState } from '../../components/EmptyState';
import { GameSkeleton } from '../../components/games/GameSkeleton';
import { Lobby } from '../../components/games/Lobby';
import { AbandonedNotice, GamePodium, Results } from '../../components/games/Results';
import { GAME_COMPONENTS } from '../../components/games/views/registry';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useGameQuery } from '../../hooks/games/useGameQueries';
import { GameSessionContext, useCreateGameSession } from '../../hooks/games/useGameSession';
import type { ScreenProps } from '../../navigation/types';

export function GameScreen({ navigation, route }: ScreenProps<'Game'>) {
  const { t } = useTranslation('games');
  const { chatId, gameId } = route.params;
  const query = useGameQuery(chatId, gameId);
  // A locked phone drops the socket, and a player often waits a minute without touching it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (query.data) return <LoadedGame key={query.data.id} game={query.data} />;
  return (
    <Screen header={<StackHeader title={t('title')} backIcon="down" />}>
      {hasErrorCode(query.error, 'game_not_found') ? (
        <EmptyState
          icon="game-controller-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{
            label: t('results.backToChat'),
            onPress: () => navigation.popTo('Thread', { chatId }),
          }}
        />
      ) : (
        <QueryState query={query} skeleton={<GameSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}

function LoadedGame({ game }: { game: Game }) {
  const session = useCreateGameSession(game);
  return (
    <GameSessionContext value={session}>
      <GamePhase game={game} type={game.type} views={game.views} />
    </GameSessionContext>
  );
}

interface GamePhaseProps<Type extends GameType> {
  game: Game;
  type: Type;
  views: Partial<GameViews>;
}

function GamePhase<Type extends GameType>({ game, type, views }: GamePhaseProps<Type>) {
  const components = GAME_COMPONENTS[type];
  const view: GameViews[Type] | undefined = views[type];
  switch (game.state) {
    case 'lobby':
      return <Lobby>{view && components.Lobby && <components.Lobby view={view} />}</Lobby>;
    case 'finished':
      return (
        <Results>
          {view && components.Results ? <components.Results view={view} /> : <GamePodium />}
        </Results>
      );
    case 'abandoned':
      return (
        <Results>
          <AbandonedNotice />
        </Results>
      );
    default:
      // The key discards a round's drafts when the next round begins.
      return view && <components.Play key={game.round} view={view} />;
  }
}
