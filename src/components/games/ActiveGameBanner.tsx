import { View } from 'react-native';

import type { Chat } from '../../api/messages';
import { useActiveGameId } from '../../hooks/games/useGameQueries';
import { createStyles } from '../../theme';
import { ActiveGameBar } from './ActiveGameBar';

/** Keeps the running game visible after its card has scrolled out of view. */
export function ActiveGameBanner({ chat }: { chat: Chat }) {
  const styles = useStyles();
  const gameId = useActiveGameId(chat.id);
  if (!gameId) return null;
  return (
    <View style={styles.banner}>
      <ActiveGameBar chatId={chat.id} gameId={gameId} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
