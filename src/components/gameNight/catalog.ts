import { getRoundNumber } from '../../host-mode/turns';
import type { HostGame, HostGameType, HostPlayer } from '../../host-mode/types';
import { i18n } from '../../i18n';
import type { IconName, Tint } from '../../theme';
import { formatNames } from '../../utils/formatNames';
import { GAME_CATALOG, getGameName } from '../games/catalog';
import { shortenName } from '../games/shortenName';

/** Charades is the only game that exists on one phone alone. */
export function getHostGameAppearance(type: HostGameType): { icon: IconName; tint: Tint } {
  return type === 'charades' ? { icon: 'body-outline', tint: 'sage' } : GAME_CATALOG[type];
}

export function getHostGameName(type: HostGameType): string {
  return type === 'charades' ? i18n.t('gameNight:charades') : getGameName(type);
}

export function getHostGameRules({ type, scoring }: HostGame): string[] {
  return i18n.t(`gameNight:rules.${type}`, { returnObjects: true, ...scoring });
}

export function formatHostProgress(game: HostGame): string {
  return i18n.t('games:round.progress', { round: getRoundNumber(game), rounds: game.rounds });
}

export function formatPlayerNames(players: HostPlayer[]): string {
  return formatNames(players.map((player) => shortenName(player.name)));
}

export function getOptionLetter(optionIndex: number): string {
  return 'ABCD'.charAt(optionIndex);
}
