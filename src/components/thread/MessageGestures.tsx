import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Message } from '../../api/messages';
import { createStyles, motion } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useThreadContext } from './ThreadContext';

const REPLY_DISTANCE = 56;
const MAX_SWIPE_DISTANCE = 72;
/** A swipe that starts this near the screen's edge goes back in the stack instead. */
const BACK_GESTURE_WIDTH = 32;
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
  const offset = useSharedValue(0);
  const isActionable = !message.isDeleted && message.status === 'complete';
  // A member's text bubble offers the actions to a screen reader itself.
  const hasTextBubble = !message.isFromAssistant && !message.card && message.text !== '';
  const needsReaderButton = isScreenReaderEnabled && !hasTextBubble;
  const replyToMessage = () => startReply(message);

  const swipeGesture = Gesture.Pan()
    .withTestId(`swipe-${message.id}`)
    .enabled(isActionable && !isReadOnly)
    .activeOffsetX(16)
    .failOffsetY([-12, 12])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onUpdate(({ translationX, pointerType }) => {
      // Dragging with a mouse selects text.
      if (pointerType === PointerType.MOUSE) return;
      offset.set(Math.min(MAX_SWIPE_DISTANCE, Math.max(0, translationX)));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && offset.get() >= REPLY_DISTANCE) scheduleOnRN(replyToMessage);
      offset.set(withTiming(0, { duration: motion.fastMs }));
    });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const hintStyle = useAnimatedStyle(() => ({ opacity: offset.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y" userSelect="text">
      <View
        collapsable={false}
        onPointerEnter={({ nativeEvent }) =>
          setIsHoveredOrFocused(nativeEvent.pointerType === 'mouse')
        }
        onPointerLeave={() => setIsHoveredOrFocused(false)}
      >
        <Animated.View style={[styles.hint, hintStyle]}>
          <Icon name="arrow-undo" size={20} color="textMuted" />
        </Animated.View>
        <Animated.View style={contentStyle}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={isActionable ? () => openActions(message) : undefined}
            style={styles.content}
          >
            {children}
          </Pressable>
        </Animated.View>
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
    </GestureDetector>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  content: { gap: 3, paddingHorizontal: spacing.lg, paddingVertical: 1.5, cursor: 'auto' },
  hint: { position: 'absolute', top: 0, bottom: 0, left: spacing.xl, justifyContent: 'center' },
  button: { position: 'absolute', top: -2 },
  start: { start: spacing.sm },
  end: { end: spacing.sm },
  besideCopyButton: { end: spacing.xs + layout.touchTarget },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
