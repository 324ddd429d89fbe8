import { View } from 'react-native';

import { isGameOver, type Game } from '../../api/games';
import { useGameEntry } from '../../hooks/games/useGameEntry';
import { useGameQuery } from '../../hooks/games/useGameQueries';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { GAME_CATALOG, getGameName } from './catalog';

/** One row that names a running game and opens it. It never wraps, because it is pinned. */
export function ActiveGameBar({ chatId, gameId }: { chatId: string; gameId: string }) {
  const { data: game } = useGameQuery(chatId, gameId);
  return game && !isGameOver(game) ? <LoadedBar game={game} /> : null;
}

function LoadedBar({ game }: { game: Game }) {
  const styles = useStyles();
  const { statusText, buttonLabel, enterGame } = useGameEntry(game);
  const { icon, tint } = GAME_CATALOG[game.type];
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tint={tint} size={40} />
      <View style={styles.titles}>
        <Text weight="semibold" numberOfLines={1}>
          {getGameName(game.type)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {statusText}
        </Text>
      </View>
      <Button label={buttonLabel} size="small" onPress={enterGame} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
