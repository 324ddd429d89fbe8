import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJoinGame } from '../../../hooks/games/useGameMutations';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { useRoundNotice } from '../../../hooks/games/useRoundNotice';
import { createStyles } from '../../../theme';
import { Button } from '../../Button';
import { Text } from '../../Text';

/** Says why the viewer cannot play at the moment, and offers to join. */
export function RoundNotice() {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, me, isLive } = useGameSession();
  const joinGame = useJoinGame(game.id);
  const notice = useRoundNotice();
  if (!notice) return null;

  return (
    <View style={styles.notice}>
      <Text role="status" variant="secondary" style={styles.text}>
        {notice}
      </Text>
      {game.canJoin && isLive && (
        <Button
          label={t(me ? 'round.rejoin' : 'card.join')}
          size="small"
          loading={joinGame.isPending}
          onPress={() => joinGame.mutate()}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  notice: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    paddingEnd: spacing.xs,
    borderRadius: radii.xxl,
    backgroundColor: colors.inset,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
}));
