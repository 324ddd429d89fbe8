import { formatNames } from '../../utils/formatNames';
import { useGameSession } from '../../hooks/games/useGameSession';
import { getSeatTeam, type SpadesView } from './table';

/** Names seats and teams, with "You" for the viewer. */
export function useSpadesNames(view: SpadesView) {
  const { getLabel } = useGameSession();
  const getSeatName = (seatIndex: number) => getLabel(view.seats[seatIndex]?.playerId ?? '');
  const getTeamName = (teamIndex: number) => {
    const seatIndexes = [...view.seats.keys()].filter((index) => getSeatTeam(index) === teamIndex);
    if (seatIndexes[1] === view.mySeat) seatIndexes.reverse();
    return formatNames(seatIndexes.map(getSeatName));
  };
  return { getSeatName, getTeamName };
}
