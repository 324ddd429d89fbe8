import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageExcerpt } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { getProfileName } from '../../hooks/thread/useMemberName';
import { createStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatMessagePreview } from './messageText';
import { useThreadContext } from './ThreadContext';

/** Returns the author's name and a one-line text of `message`. */
export function useQuoteText(message: MessageExcerpt): { name: string; text: string } {
  const { t } = useTranslation();
  const { profiles } = useThreadContext();
  const getName = (userId: string | null) => getProfileName(profiles, userId);
  const memberName = message.authorId === useCurrentUserId() ? t('you') : getName(message.authorId);
  return {
    name: message.isFromAssistant ? t('appName') : memberName,
    text: formatMessagePreview(message, getName),
  };
}

interface QuoteProps {
  message: MessageExcerpt;
  isInverted: boolean;
  onLongPress?(): void;
}

/** The message that a reply answers. Pressing it scrolls to the original. */
export function Quote({ message, isInverted, onLongPress }: QuoteProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const { jumpToMessage } = useThreadContext();
  const { name, text } = useQuoteText(message);
  return (
    <Touchable
      aria-label={t('message.showOriginal', { name, text })}
      onPress={() => jumpToMessage(message.id)}
      onLongPress={onLongPress}
      style={styles.quote}
    >
      <View style={styles.bar} />
      <View style={styles.texts}>
        <Text
          variant="caption"
          weight="medium"
          color={isInverted ? 'onInverse' : 'text'}
          numberOfLines={1}
        >
          {name}
        </Text>
        <Text
          variant="caption"
          weight="light"
          color={isInverted ? 'onInverse' : 'textMuted'}
          numberOfLines={2}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  quote: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  bar: { width: 3, borderRadius: radii.pill, backgroundColor: colors.accent },
  texts: { flexShrink: 1 },
}));
