import type { GamePlayer } from '../../api/games';
import { i18n } from '../../i18n';
import { formatNames } from '../../utils/formatNames';
import type { ScoredPlayer } from '../games/scoreboard/standings';
import { shortenName } from '../games/shortenName';
import { getTeamOrder, getTeamSeats, type SpadesView } from './table';

export interface TeamStanding extends ScoredPlayer {
  teamIndex: number;
  bagCount: number;
}

/** Returns both teams, the viewer's first. In a team's name, the viewer is "You" and leads. */
export function buildTeamStandings(view: SpadesView, players: GamePlayer[]): TeamStanding[] {
  const viewerId = view.mySeat === null ? null : view.seats[view.mySeat]?.playerId;
  const getLabel = ({ id, displayName }: GamePlayer) =>
    id === viewerId ? i18n.t('you') : shortenName(displayName) || i18n.t('deletedUser');

  return getTeamOrder(view).map((teamIndex) => {
    const members = getTeamSeats(view, teamIndex).flatMap(
      ({ playerId }) => players.find(({ id }) => id === playerId) ?? [],
    );
    if (members[1]?.id === viewerId) members.reverse();
    const { score = 0, bags = 0 } = view.teams[teamIndex] ?? {};
    return {
      id: `team:${teamIndex}`,
      name: formatNames(members.map(getLabel)),
      score,
      members,
      teamIndex,
      bagCount: bags,
    };
  });
}
