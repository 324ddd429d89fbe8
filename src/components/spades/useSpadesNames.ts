import { useGameSession } from '../../hooks/games/useGameSession';
import { shortenName } from '../games/shortenName';
import type { SpadesView } from './table';
import { buildTeamStandings } from './teamStandings';

/** Names seats and teams, with "You" for the viewer. `teams` starts with the viewer's team. */
export function useSpadesNames(view: SpadesView) {
  const { game, getLabel } = useGameSession();
  return {
    getSeatName: (seatIndex: number) =>
      shortenName(getLabel(view.seats[seatIndex]?.playerId ?? '')),
    teams: buildTeamStandings(view, game.players),
  };
}
