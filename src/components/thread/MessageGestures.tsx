import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import type { Message } from '../../api/messages';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SwipeView } from '../platform/SwipeView';
import { useThreadContext } from './ThreadContext';

const REPLY_DISTANCE = 56;
const MAX_SWIPE_DISTANCE = 72;
const LONG_PRESS_DELAY_MS = 350;

interface MessageGesturesProps extends PropsWithChildren {
  message: Message;
  isOwn: boolean;
}

/** Long-press opens the message's actions, and a swipe to the right replies to it. */
export function MessageGestures({ message, isOwn, children }: MessageGesturesProps) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const { isReadOnly, isScreenReaderEnabled, openActions, startReply } = useThreadContext();
  const [isHoveredOrFocused, setIsHoveredOrFocused] = useState(false);
  const isActionable = !message.isDeleted && message.status === 'complete';
  // A member's text bubble offers the actions to a screen reader itself.
  const hasTextBubble = !message.isFromAssistant && !message.card && message.text !== '';
  const needsReaderButton = isScreenReaderEnabled && !hasTextBubble;

  const content = (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={isActionable ? () => openActions(message) : undefined}
      style={styles.content}
    >
      {children}
    </Pressable>
  );

  return (
    <View
      onPointerEnter={({ nativeEvent }) =>
        setIsHoveredOrFocused(nativeEvent.pointerType === 'mouse')
      }
      onPointerLeave={() => setIsHoveredOrFocused(false)}
    >
      <SwipeView
        testID={`swipe-${message.id}`}
        handle={content}
        direction="right"
        enabled={isActionable && !isReadOnly}
        triggerDistance={REPLY_DISTANCE}
        maxDistance={MAX_SWIPE_DISTANCE}
        onSwipe={() => startReply(message)}
      >
        <View style={styles.hint}>
          <Icon name="arrow-undo" size={20} color="textMuted" />
        </View>
      </SwipeView>
      {(Platform.OS === 'web' || needsReaderButton) && isActionable && (
        <IconButton
          icon="ellipsis-horizontal"
          variant="inset"
          size={28}
          label={t('actions.open')}
          onPress={() => openActions(message)}
          onFocus={() => setIsHoveredOrFocused(true)}
          onBlur={() => setIsHoveredOrFocused(false)}
          style={[
            styles.button,
            isOwn ? styles.start : styles.end,
            message.isFromAssistant && styles.besideCopyButton,
            !isHoveredOrFocused && !needsReaderButton && styles.hidden,
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  content: { gap: 3, paddingHorizontal: spacing.lg, paddingVertical: 1.5, cursor: 'auto' },
  // The list clips the hint until a swipe moves it in.
  hint: { position: 'absolute', top: 0, bottom: 0, left: -spacing.xxl, justifyContent: 'center' },
  button: { position: 'absolute', top: -2 },
  start: { start: spacing.sm },
  end: { end: spacing.sm },
  besideCopyButton: { end: spacing.xs + layout.touchTarget },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
