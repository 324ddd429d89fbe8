import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemberName } from '../../hooks/thread/useMemberName';
import { useTypingUserIds } from '../../hooks/thread/useTyping';
import { createStyles } from '../../theme';
import { MotionView, type Motion } from '../MotionView';
import { Text } from '../Text';

const DOT_DELAYS_MS = [0, 150, 300];
const PULSE: Motion = {
  animationName: { from: { opacity: 0.3 }, to: { opacity: 1 } },
  animationDuration: '450ms',
  animationDirection: 'alternate',
  animationFillMode: 'backwards',
  animationIterationCount: 'infinite',
};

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
            <MotionView
              key={delayMs}
              motion={{ ...PULSE, animationDelay: `${delayMs}ms` }}
              style={styles.dot}
            />
          ))}
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.label}>
            {formatLabel()}
          </Text>
        </>
      ) : null}
    </View>
  );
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
