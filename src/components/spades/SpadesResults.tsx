import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../hooks/games/useGameSession';
import { playHaptic } from '../../services/haptics';
import { Podium } from '../games/scoreboard/Podium';
import { StandingRow } from '../games/scoreboard/StandingRow';
import { toScoredPlayer } from '../games/scoredPlayers';
import { SectionLabel } from '../SectionLabel';
import { ScoreSheet } from './ScoreSheet';
import { formatScore, getSeatTeam, type SpadesView } from './table';
import { useSpadesNames } from './useSpadesNames';

/** The winning team on the podium, and the score of every hand. */
export function SpadesResults({ view }: { view: SpadesView }) {
  const { t } = useTranslation(['spades', 'games']);
  const { game, me } = useGameSession();
  const { getTeamName } = useSpadesNames(view);
  const scores = view.teams.map((team) => team.score);
  const [winningScore, losingScore] = [Math.max(...scores), Math.min(...scores)];
  const winningTeam = winningScore > losingScore ? scores.indexOf(winningScore) : null;
  const players = game.players.map((player) => toScoredPlayer(player, me?.id));
  const hasWon = view.mySeat !== null && getSeatTeam(view.mySeat) === winningTeam;

  useEffect(() => {
    if (hasWon) playHaptic('success');
  }, [hasWon]);

  return (
    <>
      <Podium
        players={players.filter(({ score }) => score === winningScore)}
        headline={
          winningTeam === null ? undefined : t('results.win', { names: getTeamName(winningTeam) })
        }
        subtitle={t('results.subtitle', {
          winningScore: formatScore(winningScore),
          losingScore: formatScore(losingScore),
          count: view.handResults.length,
        })}
      />
      {players
        .filter(({ score }) => score < winningScore)
        .map((player) => (
          <StandingRow
            key={player.id}
            player={{ ...player, rank: 2 }}
            scoreText={t('games:points', { count: player.score })}
          />
        ))}
      <SectionLabel>{t('sheet.title')}</SectionLabel>
      <ScoreSheet view={view} />
    </>
  );
}
