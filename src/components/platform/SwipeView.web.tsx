import { useRef, useState, type PointerEvent } from 'react';

import { motion } from '../../theme';
import { buildTransition, MotionView } from '../MotionView';
import { ACTIVATION_DISTANCE, type SwipeViewProps } from './swipeTypes';

const RETURN_TRANSITION = buildTransition('transform', motion.fastMs);

export function SwipeView({
  handle,
  direction,
  triggerDistance,
  maxDistance,
  onSwipe,
  enabled = true,
  style,
  children,
}: SwipeViewProps) {
  const startPosition = useRef<number | null>(null);
  const [offset, setOffset] = useState(0);
  const isHorizontal = direction === 'right';
  const getPosition = (event: PointerEvent) => (isHorizontal ? event.clientX : event.clientY);

  function startSwipe(event: PointerEvent): void {
    const target = event.target as Element;
    const selectsText = isHorizontal && event.pointerType === 'mouse';
    // React also delivers the events of an overlay that `handle` renders in a portal.
    if (!enabled || selectsText || !event.currentTarget.contains(target)) return;
    target.setPointerCapture(event.pointerId);
    startPosition.current = getPosition(event);
  }

  function updateSwipe(event: PointerEvent): void {
    if (startPosition.current === null) return;
    const distance = getPosition(event) - startPosition.current - ACTIVATION_DISTANCE;
    setOffset(Math.min(maxDistance, Math.max(0, distance)));
  }

  function endSwipe(event: PointerEvent): void {
    if (event.type === 'pointerup' && offset >= triggerDistance) onSwipe();
    startPosition.current = null;
    setOffset(0);
  }

  return (
    <MotionView
      motion={offset === 0 ? RETURN_TRANSITION : undefined}
      style={[
        style,
        { transform: [isHorizontal ? { translateX: offset } : { translateY: offset }] },
      ]}
    >
      <div
        onPointerDown={startSwipe}
        onPointerMove={updateSwipe}
        onPointerUp={endSwipe}
        onPointerCancel={endSwipe}
        style={
          isHorizontal ? { touchAction: 'pan-y' } : { touchAction: 'none', userSelect: 'none' }
        }
      >
        {handle}
      </div>
      {children}
    </MotionView>
  );
}
