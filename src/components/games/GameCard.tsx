import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isGameOver, type Game } from '../../api/games';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useGameEntry } from '../../hooks/games/useGameEntry';
import { useGameQuery } from '../../hooks/games/useGameQueries';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { buildTeamStandings } from '../spades/teamStandings';
import { Text } from '../Text';
import { AvatarGroup } from './AvatarGroup';
import { formatScore, formatTopic, GAME_CATALOG, getGameName } from './catalog';
import { GameCardFrame } from './GameCardFrame';
import { GameHeading } from './GameHeading';
import { StandingLine } from './scoreboard/StandingLine';
import { rankPlayers } from './scoreboard/standings';
import { toScoredPlayer } from './scoredPlayers';
import { StoryText } from './views/StoryText';

const MAX_SHOWN_RANK = 3;
const MAX_STANDING_COUNT = 5;

interface GameCardProps {
  chatId: string;
  cardId: string;
}

/** The message that announces a game. It stays live until the game is over. */
export function GameCard({ chatId, cardId }: GameCardProps) {
  const query = useGameQuery(chatId, cardId);
  return <GameCardFrame query={query}>{(game) => <LiveContent game={game} />}</GameCardFrame>;
}

/** The message that posts a game's final scores. */
export function GameResultCard({ chatId, cardId }: GameCardProps) {
  const query = useGameQuery(chatId, cardId);
  return <GameCardFrame query={query}>{(game) => <ResultContent game={game} />}</GameCardFrame>;
}

function Heading({ game: { type }, subtitle }: { game: Game; subtitle: string }) {
  return (
    <GameHeading appearance={GAME_CATALOG[type]} title={getGameName(type)} subtitle={subtitle} />
  );
}

function LiveContent({ game }: { game: Game }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { statusText, buttonLabel, canWatchInstead, enterGame, openGame } = useGameEntry(game);
  if (isGameOver(game)) return <Heading game={game} subtitle={statusText} />;
  return (
    <>
      <Heading game={game} subtitle={statusText} />
      <Text variant="secondary">
        {game.topic
          ? t('picker.topicButton', { topic: formatTopic(game.topic) })
          : t(`catalog.${game.type}.tagline`)}
      </Text>
      <View style={styles.actions}>
        <View style={styles.avatars}>
          <AvatarGroup people={game.players.filter(({ status }) => status !== 'left')} />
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
  const { t } = useTranslation('games');
  const userId = useCurrentUserId();
  const { buttonLabel, openGame } = useGameEntry(game);
  const standings = rankPlayers(
    game.views.spades
      ? buildTeamStandings(game.views.spades, game.players)
      : game.players.map((player) => toScoredPlayer(player, userId)),
  );
  return (
    <>
      <Heading game={game} subtitle={t('results.subtitle')} />
      {game.views.escalated?.stories.map((story, index) => (
        <StoryText key={index} lines={story.lines} />
      ))}
      {standings
        .filter(({ rank }, index) => rank <= MAX_SHOWN_RANK && index < MAX_STANDING_COUNT)
        .map((player) => (
          <StandingLine
            key={player.id}
            player={player}
            scoreText={formatScore(game.type, player.score)}
          />
        ))}
      <Button label={buttonLabel} variant="secondary" size="small" onPress={openGame} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  avatars: { flexGrow: 1 },
}));
