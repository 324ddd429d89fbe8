import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateGame } from '../../hooks/games/useGameMutations';
import { useActiveGameId } from '../../hooks/games/useGameQueries';
import { useGameSession } from '../../hooks/games/useGameSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { ActiveGameBar } from './ActiveGameBar';
import { formatScore, GAME_CATALOG, getGameName } from './catalog';
import { FooterButtons } from './FooterButtons';
import { LeaderboardButton } from './LeaderboardButton';
import { Podium } from './scoreboard/Podium';
import { rankPlayers } from './scoreboard/standings';
import { toScoredPlayer } from './scoredPlayers';

/** The frame of a game that is over, with the buttons that leave it. */
export function Results({ children }: PropsWithChildren) {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();
  const { game, isLive } = useGameSession();
  const { chatId, type, rounds, timerSeconds, topic } = game;
  const activeGameId = useActiveGameId(chatId);
  const createGame = useCreateGame(chatId);
  const returnToChat = () => navigation.popTo('Thread', { chatId });
  const playAgain = () =>
    createGame.mutate(
      { type, rounds, timerSeconds, topic },
      { onSuccess: (nextGame) => navigation.navigate('Game', { chatId, gameId: nextGame.id }) },
    );

  const backButton = (
    <Button label={t('results.backToChat')} variant="secondary" onPress={returnToChat} />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={getGameName(type)}
          subtitle={game.state === 'finished' ? t('results.subtitle') : undefined}
          backIcon="close"
          onBack={returnToChat}
          actions={<LeaderboardButton chatId={chatId} />}
        />
      }
      footer={
        activeGameId && activeGameId !== game.id ? (
          <>
            <ActiveGameBar chatId={chatId} gameId={activeGameId} />
            {backButton}
          </>
        ) : (
          <FooterButtons>
            <Button
              label={t('results.playAgain')}
              disabled={!isLive}
              loading={createGame.isPending}
              onPress={playAgain}
            />
            {backButton}
          </FooterButtons>
        )
      }
    >
      {children}
    </Screen>
  );
}

export function GamePodium() {
  const { t } = useTranslation('games');
  const { game, me } = useGameSession();
  const players = game.players.map((player) => toScoredPlayer(player, me?.id));
  const [first, second] = rankPlayers(players);
  const hasWon = me?.rank === 1 && me.score > 0;

  useEffect(() => {
    if (hasWon) playHaptic('success');
  }, [hasWon]);

  const subtitle =
    first && second && first.score > second.score
      ? t('results.margin', { margin: formatScore(game.type, first.score - second.score) })
      : undefined;
  return (
    <Podium
      players={players}
      subtitle={subtitle}
      formatScore={(score) => formatScore(game.type, score)}
    />
  );
}

export function AbandonedNotice() {
  const { t } = useTranslation('games');
  const { game } = useGameSession();
  return (
    <EmptyState
      icon="moon-outline"
      tint={GAME_CATALOG[game.type].tint}
      title={t('results.abandonedTitle')}
      message={t('results.abandonedMessage')}
    />
  );
}
