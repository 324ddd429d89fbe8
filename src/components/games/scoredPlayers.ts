import type { GamePlayer } from '../../api/games';
import { i18n } from '../../i18n';
import type { ScoredPlayer } from './scoreboard/standings';

export function toScoredPlayer(
  player: Pick<GamePlayer, 'id' | 'displayName' | 'avatarUrl' | 'score'>,
  viewerId: string | undefined,
): ScoredPlayer {
  return {
    id: player.id,
    name: player.displayName || i18n.t('deletedUser'),
    avatarUrl: player.avatarUrl,
    score: player.score,
    isViewer: player.id === viewerId,
  };
}
