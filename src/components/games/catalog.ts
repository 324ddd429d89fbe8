import type { Game, GameType } from '../../api/games';
import { i18n } from '../../i18n';
import type { IconName, Tint } from '../../theme';

export interface CatalogEntry {
  icon: IconName;
  tint: Tint;
  minPlayers: number;
  hasExactPlayerCount?: boolean;
  /** Null for a game that is played to a target score. */
  defaultRounds: number | null;
}

/** The games in the picker's order. Their texts are under `catalog` in games.json. */
export const GAME_CATALOG: Record<GameType, CatalogEntry> = {
  trivia: { icon: 'help-outline', tint: 'lilac', minPlayers: 1, defaultRounds: 5 },
  fillin: { icon: 'pencil-outline', tint: 'amber', minPlayers: 3, defaultRounds: 5 },
  betonme: { icon: 'cash-outline', tint: 'sage', minPlayers: 2, defaultRounds: 6 },
  mostlikely: { icon: 'hand-left-outline', tint: 'rose', minPlayers: 3, defaultRounds: 8 },
  wyr: { icon: 'git-compare-outline', tint: 'sky', minPlayers: 2, defaultRounds: 8 },
  twotruths: { icon: 'eye-outline', tint: 'coral', minPlayers: 2, defaultRounds: 2 },
  court: { icon: 'hammer-outline', tint: 'amber', minPlayers: 3, defaultRounds: 3 },
  whosaid: { icon: 'chatbox-ellipses-outline', tint: 'lilac', minPlayers: 3, defaultRounds: 4 },
  escalated: { icon: 'trending-up-outline', tint: 'rose', minPlayers: 2, defaultRounds: 4 },
  spades: {
    icon: 'albums-outline',
    tint: 'sage',
    minPlayers: 4,
    hasExactPlayerCount: true,
    defaultRounds: null,
  },
};

export const GAME_TYPES = Object.keys(GAME_CATALOG) as GameType[];

/** The topics that have a pack. Any other topic is written by the model. */
export const PACK_TOPICS = [
  'animals',
  'film-tv',
  'food',
  'geography',
  'history',
  'music',
  'science',
  'sports',
  'books-art',
  'games-tech',
] as const;

export function getGameName(type: GameType): string {
  return i18n.t(`games:catalog.${type}.name`);
}

export function formatTopic(topic: string | null): string {
  if (topic === null) return i18n.t('games:topics.mixed');
  const packTopic = PACK_TOPICS.find((candidate) => candidate === topic);
  return packTopic ? i18n.t(`games:topics.${packTopic}`) : topic;
}

export function formatProgress({ type, round, rounds }: Game): string {
  if (type === 'spades') return i18n.t('spades:sheet.hand', { number: round });
  return i18n.t('games:round.progress', { round, rounds });
}

export function formatScore(type: GameType, score: number): string {
  return i18n.t(type === 'betonme' ? 'games:chips' : 'games:points', { count: score });
}
