import { View } from 'react-native';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles } from '../../../theme';
import { HostAvatar } from '../../Avatar';
import { Text } from '../../Text';
import { Appear } from '../scoreboard/Appear';

export function HostLine({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.line}>
      <HostAvatar size={28} />
      <Appear key={text} style={styles.text}>
        <Text variant="secondary">{text}</Text>
      </Appear>
    </View>
  );
}

/** The model's comment on a reveal, or `fallback` until one arrives. */
export function RevealComment({ fallback }: { fallback: string }) {
  const { game } = useGameSession();
  return game.state === 'reveal' ? <HostLine text={game.hostComment ?? fallback} /> : null;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1 },
}));
