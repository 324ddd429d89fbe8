import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../hooks/games/useGameSession';
import { playHaptic } from '../../services/haptics';
import { Podium } from '../games/scoreboard/Podium';
import { getWinners } from '../games/scoreboard/standings';
import { SectionLabel } from '../SectionLabel';
import { ScoreSheet } from './ScoreSheet';
import { formatScore, type SpadesView } from './table';
import { useSpadesNames } from './useSpadesNames';

/** Both teams on the podium, and the score of every hand. */
export function SpadesResults({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  const { me } = useGameSession();
  const { teams } = useSpadesNames(view);
  const scores = teams.map((team) => team.score);
  const [winner, tiedWinner] = getWinners(teams);
  const hasWon = me?.rank === 1 && me.score > 0;

  useEffect(() => {
    if (hasWon) playHaptic('success');
  }, [hasWon]);

  return (
    <>
      <Podium
        players={teams}
        headline={winner && !tiedWinner ? t('results.win', { names: winner.name }) : undefined}
        subtitle={t('results.subtitle', {
          winningScore: formatScore(Math.max(...scores)),
          losingScore: formatScore(Math.min(...scores)),
          count: view.handResults.length,
        })}
      />
      <SectionLabel>{t('sheet.title')}</SectionLabel>
      <ScoreSheet view={view} />
    </>
  );
}
