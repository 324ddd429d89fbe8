import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPostableResult } from '../../host-mode/turns';
import type { HostGame } from '../../host-mode/types';
import {
  useHostAccount,
  useHostContentQuery,
  useStartHostGame,
} from '../../hooks/gameNight/useHostMode';
import { useNarration } from '../../hooks/gameNight/useNarration';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { Button } from '../Button';
import { FooterButtons } from '../games/FooterButtons';
import { Podium } from '../games/scoreboard/Podium';
import { getWinners } from '../games/scoreboard/standings';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { Text } from '../Text';
import { formatPlayerNames, getHostGameName } from './catalog';

export function HostResults({ game }: { game: HostGame }) {
  const { t } = useTranslation(['gameNight', 'games', 'common']);
  const navigation = useAppNavigation();
  const startGame = useStartHostGame();
  const { data: content } = useHostContentQuery();
  const { type, rounds, chatId, players } = game;
  const winners = getWinners(players);
  const announcement =
    winners.length > 0
      ? t('result.winner', { names: formatPlayerNames(winners) })
      : t('result.noWinner');
  const postStatus = useHostAccount(({ pendingResults, refusedGameId }) => {
    if (pendingResults.some(({ body }) => body.clientId === game.id)) return 'pending';
    return refusedGameId === game.id ? 'refused' : 'posted';
  });

  useNarration(announcement);
  useEffect(() => playHaptic('success'), []);

  const playAgain = () => {
    const playerNames = players.map((player) => player.name);
    const topic = game.type === 'trivia' ? game.topic : null;
    if (content) startGame({ type, playerNames, rounds, topic, chatId }, content);
  };

  return (
    <Screen
      header={
        <StackHeader
          title={getHostGameName(type)}
          subtitle={t('games:results.subtitle')}
          backIcon="close"
        />
      }
      hideOfflineBanner
      footer={
        <>
          {hasPostableResult(game) && (
            <Text role="status" variant="caption" color="textMuted" align="center">
              {t(`result.${postStatus}`)}
            </Text>
          )}
          <FooterButtons>
            <Button label={t('games:results.playAgain')} disabled={!content} onPress={playAgain} />
            <Button
              label={t('common:actions.done')}
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          </FooterButtons>
        </>
      }
    >
      <Podium players={players} subtitle={announcement} />
    </Screen>
  );
}
