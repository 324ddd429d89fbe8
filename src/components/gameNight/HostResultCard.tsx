import { useTranslation } from 'react-i18next';

import { getPlayerId } from '../../host-mode/setup';
import { useHostResultQuery } from '../../hooks/gameNight/useHostMode';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { StandingRow } from '../games/scoreboard/StandingRow';
import { rankPlayers } from '../games/scoreboard/standings';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { getHostGameName } from './catalog';
import { HostGameHeading } from './HostGameHeading';

/** The message that holds the final scores of a game played on one phone. */
export function HostResultCard({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation(['gameNight', 'games', 'common']);
  const styles = useStyles();
  const { data: result, isLoading, refetch } = useHostResultQuery(chatId, cardId);

  if (isLoading) return <Skeleton height={180} />;
  if (!result) {
    return (
      <Card style={styles.card}>
        <Text variant="secondary" color="textMuted">
          {t('games:card.unavailable')}
        </Text>
        <Button
          label={t('common:actions.retry')}
          variant="secondary"
          size="small"
          onPress={() => void refetch()}
        />
      </Card>
    );
  }
  const players = result.localPlayers.map((player) => ({
    ...player,
    id: getPlayerId(player.name),
  }));
  return (
    <Card style={styles.card}>
      <HostGameHeading
        type={result.gameType}
        title={getHostGameName(result.gameType)}
        subtitle={t('result.cardSubtitle')}
      />
      {rankPlayers(players).map((player, index) => (
        <StandingRow
          key={index}
          player={player}
          scoreText={t('games:points', { count: player.score })}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.sm } }));
