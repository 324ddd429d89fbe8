import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, motion } from '../../theme';
import { ViewerButton } from './ViewerButton';
import { clampZoom, fitSize, NO_ZOOM, zoomAround, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
const TIMING = { duration: motion.fastMs };

export type SwipeDirection = 'left' | 'right' | 'down';

interface ZoomableViewProps extends PropsWithChildren {
  contentSize: Size;
  /** Called only while the content is not zoomed. */
  onSwipe(direction: SwipeDirection): void;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ contentSize, onSwipe, children }: ZoomableViewProps) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  const fittedSize = fitSize(contentSize, viewport);

  function settleZoom(target: Zoom): void {
    'worklet';
    const clampedZoom = clampZoom(target, fittedSize, viewport);
    zoom.set(withTiming(clampedZoom, TIMING));
    scheduleOnRN(setIsZoomed, clampedZoom.scale > 1);
  }

  function toggleZoom(x: number, y: number): void {
    'worklet';
    const isAtFit = zoom.get().scale <= 1;
    settleZoom(isAtFit ? zoomAround(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport) : NO_ZOOM);
  }

  function updateViewport({ width, height }: Size): void {
    const size = { width, height };
    setViewport(size);
    // After a rotation, the previous offset can leave the content outside the viewport.
    zoom.set(clampZoom(zoom.get(), fitSize(contentSize, size), size));
  }

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(zoomAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport)),
    )
    .onEnd(() => settleZoom(zoom.get()));
  const panGesture = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const isHorizontal = Math.abs(translationX) > Math.abs(translationY);
      const distance = isHorizontal ? Math.abs(translationX) : translationY;
      if (isCompleted && zoom.get().scale === 1 && distance > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, isHorizontal ? (translationX < 0 ? 'left' : 'right') : 'down');
      }
      if (isCompleted) settleZoom(zoom.get());
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }, isCompleted) => isCompleted && toggleZoom(x, y));

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture)}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => updateViewport(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.View style={[StyleSheet.absoluteFill, styles.content, zoomStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <ViewerButton
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
        onPress={() => toggleZoom(viewport.width / 2, viewport.height / 2)}
        style={styles.zoomButton}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  // A browser would start dragging the image itself.
  content: { pointerEvents: 'none' },
  zoomButton: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
}));
