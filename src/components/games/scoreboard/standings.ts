import type { AvatarPerson } from '../../Avatar';

export interface ScoredPlayer {
  id: string;
  name: string;
  score: number;
  avatarUrl?: string | null;
  /** Labels the player "You". */
  isViewer?: boolean;
  /** Makes the entry a team. */
  members?: AvatarPerson[];
}

export type Ranked<Player> = Player & { rank: number };

/** Sorts by descending score. Equal scores share a rank, as in 1, 1, 3. */
export function rankPlayers<Player extends ScoredPlayer>(players: Player[]): Ranked<Player>[] {
  return players
    .map((player) => ({
      ...player,
      rank: 1 + players.filter((other) => other.score > player.score).length,
    }))
    .sort((first, second) => first.rank - second.rank);
}

/** Returns the players in first place. Nobody wins without a positive score. */
export function getWinners<Player extends ScoredPlayer>(players: Player[]): Ranked<Player>[] {
  return rankPlayers(players).filter(({ rank, score }) => rank === 1 && score > 0);
}

export function toAvatarPerson({ id, name, avatarUrl }: ScoredPlayer): AvatarPerson {
  return { id, displayName: name, avatarUrl };
}
