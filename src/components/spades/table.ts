import type { Schemas } from '../../api/client';

export type SpadesView = Schemas['SpadesView'];
export type TablePosition = 'bottom' | 'left' | 'top' | 'right';

export const TEAM_INDEXES = [0, 1];
export const HAND_SIZE = 13;
/** The table is a fixed layout, which has room for text up to this scale. */
export const MAX_TABLE_FONT_SCALE = 1.3;
const SEAT_COUNT = 4;
/** Clockwise, which is the order of play. */
const TABLE_POSITIONS: TablePosition[] = ['bottom', 'left', 'top', 'right'];

/** The viewer sits at the bottom. A watcher sees the table from seat 0. */
export function getSeatAt(view: SpadesView, position: TablePosition): number {
  return ((view.mySeat ?? 0) + TABLE_POSITIONS.indexOf(position)) % SEAT_COUNT;
}

export function getSeatPosition(view: SpadesView, seatIndex: number): TablePosition {
  return TABLE_POSITIONS.find((position) => getSeatAt(view, position) === seatIndex) ?? 'bottom';
}

export function getSeatTeam(seatIndex: number): number {
  return seatIndex % TEAM_INDEXES.length;
}

export function getTeamSeats(view: SpadesView, teamIndex: number) {
  return view.seats.filter((_, seatIndex) => getSeatTeam(seatIndex) === teamIndex);
}

/** Returns the team indexes, the viewer's team first. */
export function getTeamOrder(view: SpadesView): number[] {
  return [getSeatAt(view, 'bottom'), getSeatAt(view, 'left')].map(getSeatTeam);
}

/** Returns the team's bid and the tricks that count towards it, which excludes a nil's. */
export function getContractProgress(view: SpadesView, teamIndex: number) {
  const seats = getTeamSeats(view, teamIndex).filter(({ bid }) => bid !== 0);
  return {
    bid: seats.reduce((sum, seat) => sum + (seat.bid ?? 0), 0),
    trickCount: seats.reduce((sum, seat) => sum + seat.trickCount, 0),
  };
}

export function formatScore(score: number): string {
  return score < 0 ? `−${-score}` : String(score);
}
