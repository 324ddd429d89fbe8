import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { StandingRow } from '../../components/games/scoreboard/StandingRow';
import { rankPlayers } from '../../components/games/scoreboard/standings';
import { toScoredPlayer } from '../../components/games/scoredPlayers';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useLeaderboardQuery } from '../../hooks/games/useGameQueries';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function LeaderboardScreen({ navigation, route }: ScreenProps<'Leaderboard'>) {
  const { chatId } = route.params;
  const { t } = useTranslation('games');
  const userId = useCurrentUserId();
  const query = useLeaderboardQuery(chatId);
  return (
    <Screen
      header={<StackHeader title={t('leaderboard.title')} subtitle={t('leaderboard.subtitle')} />}
      onRefresh={query.refetch}
      contentStyle={{ gap: spacing.sm }}
    >
      <QueryState query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <EmptyState
              icon="trophy-outline"
              tint="amber"
              title={t('leaderboard.emptyTitle')}
              message={t('leaderboard.emptyMessage')}
              action={{
                label: t('picker.title'),
                onPress: () => navigation.popTo('GamePicker', { chatId }),
              }}
            />
          ) : (
            rankPlayers(
              entries.map((entry) => ({
                ...toScoredPlayer({ ...entry, score: entry.winCount }, userId),
                gameCount: entry.gameCount,
              })),
            ).map((player) => (
              <StandingRow
                key={player.id}
                player={player}
                scoreText={t('leaderboard.wins', { count: player.score })}
                detail={t('leaderboard.played', { count: player.gameCount })}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
