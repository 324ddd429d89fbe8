import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isGameOver, type Game } from '../../api/games';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useGameEntry } from '../../hooks/games/useGameEntry';
import { useGameQuery } from '../../hooks/games/useGameQueries';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Skeleton } from '../Skeleton';
import { buildTeamStandings } from '../spades/teamStandings';
import { Text } from '../Text';
import { GameHeading } from './ActiveGameBar';
import { formatScore, formatTopic } from './catalog';
import { FaceRow } from './FaceRow';
import { StandingAvatar } from './scoreboard/StandingAvatar';
import { rankPlayers } from './scoreboard/standings';
import { toScoredPlayer } from './scoredPlayers';
import { StoryText } from './views/StoryText';

interface GameCardProps {
  chatId: string;
  cardId: string;
}

/** The message that announces a game. It stays live until the game is over. */
export function GameCard(props: GameCardProps) {
  return <CardFrame {...props} Content={LiveContent} />;
}

/** The message that posts a game's final scores. */
export function GameResultCard(props: GameCardProps) {
  return <CardFrame {...props} Content={ResultContent} />;
}

function CardFrame({
  chatId,
  cardId,
  Content,
}: GameCardProps & { Content: ComponentType<{ game: Game }> }) {
  const { t } = useTranslation(['games', 'common']);
  const styles = useStyles();
  const { data: game, isLoading, refetch } = useGameQuery(chatId, cardId);
  return (
    <Card style={styles.card}>
      {game && <Content game={game} />}
      {isLoading && <Skeleton height={88} />}
      {!game && !isLoading && (
        <View style={styles.row}>
          <Text variant="secondary" color="textMuted" style={styles.fill}>
            {t('card.unavailable')}
          </Text>
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            size="small"
            onPress={() => void refetch()}
          />
        </View>
      )}
    </Card>
  );
}

function LiveContent({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { statusText, buttonLabel, canWatchInstead, enterGame, openGame } = useGameEntry(game);
  if (isGameOver(game)) return <GameHeading game={game} statusText={statusText} />;
  return (
    <>
      <GameHeading game={game} statusText={statusText} />
      <Text variant="secondary">
        {game.topic
          ? t('picker.topicButton', { topic: formatTopic(game.topic) })
          : t(`catalog.${game.type}.tagline`)}
      </Text>
      <View style={[styles.row, styles.actions]}>
        <View style={styles.faces}>
          <FaceRow people={game.players.filter(({ status }) => status !== 'left')} />
        </View>
        {canWatchInstead && (
          <Button label={t('card.watch')} variant="secondary" size="small" onPress={openGame} />
        )}
        <Button label={buttonLabel} size="small" onPress={enterGame} />
      </View>
    </>
  );
}

function ResultContent({ game }: { game: Game }) {
  const { t } = useTranslation(['games', 'common']);
  const styles = useStyles();
  const userId = useCurrentUserId();
  const { buttonLabel, openGame } = useGameEntry(game);
  const standings = rankPlayers(
    game.views.spades
      ? buildTeamStandings(game.views.spades, game.players)
      : game.players.map((player) => toScoredPlayer(player, userId)),
  );
  return (
    <>
      <GameHeading game={game} statusText={t('results.subtitle')} />
      {game.views.escalated?.stories.map((story, index) => (
        <StoryText key={index} lines={story.lines} />
      ))}
      {standings
        .filter(({ rank }, index) => rank <= 3 && index < 5)
        .map((player) => (
          <View key={player.id} style={styles.row}>
            <View style={styles.rank}>
              {player.rank === 1 && player.score > 0 ? (
                <Icon name="trophy" size={18} color="accent" />
              ) : (
                <Text color="textMuted">{player.rank}</Text>
              )}
            </View>
            <StandingAvatar player={player} size={28} />
            <Text numberOfLines={player.members ? 2 : 1} style={styles.fill}>
              {player.isViewer ? t('common:you') : player.name}
            </Text>
            <Text weight="semibold">{formatScore(game.type, player.score)}</Text>
          </View>
        ))}
      <Button label={buttonLabel} variant="secondary" size="small" onPress={openGame} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexWrap: 'wrap', rowGap: 0 },
  faces: { flexGrow: 1 },
  fill: { flex: 1 },
  rank: { minWidth: 22, alignItems: 'center' },
}));
