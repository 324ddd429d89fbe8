import { useTranslation } from 'react-i18next';

import { getPlayerId } from '../../host-mode/setup';
import { useHostResultQuery } from '../../hooks/gameNight/useHostMode';
import { GameCardFrame } from '../games/GameCardFrame';
import { GameHeading } from '../games/GameHeading';
import { StandingLine } from '../games/scoreboard/StandingLine';
import { rankPlayers } from '../games/scoreboard/standings';
import { getHostGameAppearance, getHostGameName } from './catalog';

/** The message that holds the final scores of a game played on one phone. */
export function HostResultCard({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation(['gameNight', 'games']);
  const query = useHostResultQuery(chatId, cardId);
  return (
    <GameCardFrame query={query}>
      {({ gameType, localPlayers }) => (
        <>
          <GameHeading
            appearance={getHostGameAppearance(gameType)}
            title={getHostGameName(gameType)}
            subtitle={t('result.cardSubtitle')}
          />
          {rankPlayers(
            localPlayers.map((player) => ({ ...player, id: getPlayerId(player.name) })),
          ).map((player, index) => (
            <StandingLine
              key={index}
              player={player}
              scoreText={t('games:points', { count: player.score })}
            />
          ))}
        </>
      )}
    </GameCardFrame>
  );
}
