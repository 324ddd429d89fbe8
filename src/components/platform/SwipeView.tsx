import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../theme';
import { ACTIVATION_DISTANCE, type SwipeViewProps } from './swipeTypes';

/** A swipe that starts this near the screen's edge goes back in the stack instead. */
const BACK_GESTURE_WIDTH = 32;
const SCROLL_DISTANCE = 12;

/** Follows a swipe in `direction`, and returns when it is released. */
export function SwipeView({
  handle,
  direction,
  triggerDistance,
  maxDistance,
  onSwipe,
  enabled = true,
  testID = 'swipe',
  style,
  children,
}: SwipeViewProps) {
  const offset = useSharedValue(0);
  const isHorizontal = direction === 'right';

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .enabled(enabled)
    .onUpdate(({ translationX, translationY }) => {
      offset.set(Math.min(maxDistance, Math.max(0, isHorizontal ? translationX : translationY)));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && offset.get() >= triggerDistance) scheduleOnRN(onSwipe);
      offset.set(withTiming(0, { duration: motion.fastMs }));
    });
  if (isHorizontal) {
    gesture
      .activeOffsetX(ACTIVATION_DISTANCE)
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .hitSlop({ left: -BACK_GESTURE_WIDTH });
  }
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [isHorizontal ? { translateX: offset.get() } : { translateY: offset.get() }],
  }));

  return (
    <Animated.View style={[style, offsetStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>{handle}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
