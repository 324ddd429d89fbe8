import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useMemberName } from '../../hooks/thread/useMemberName';
import { useTypingUserIds } from '../../hooks/thread/useTyping';
import { createStyles } from '../../theme';
import { Text } from '../Text';

const DOT_DELAYS_MS = [0, 150, 300];
const PULSE_DURATION_MS = 450;

/** Keeps its height while nobody types, so that the list does not move. */
export function TypingIndicator({ chatId }: { chatId: string }) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const getName = useMemberName(chatId);
  const [first, second, third] = useTypingUserIds(chatId).map(getName);

  function formatLabel(): string {
    if (third) return t('typing.many');
    return second ? t('typing.two', { first, second }) : t('typing.one', { first });
  }

  return (
    <View style={styles.line}>
      {first ? (
        <>
          {DOT_DELAYS_MS.map((delayMs) => (
            <PulsingDot key={delayMs} delayMs={delayMs} />
          ))}
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.label}>
            {formatLabel()}
          </Text>
        </>
      ) : null}
    </View>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  line: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.xl,
  },
  dot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  label: { flexShrink: 1, marginStart: spacing.xs },
}));
