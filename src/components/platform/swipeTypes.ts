import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** A shorter movement is a tap, or the start of a scroll. */
export const ACTIVATION_DISTANCE = 16;

export interface SwipeViewProps extends PropsWithChildren {
  /** The part that takes the gesture. `children` follow it and move with it. */
  handle: ReactNode;
  direction: 'right' | 'down';
  /** A release at this distance or beyond calls `onSwipe`. */
  triggerDistance: number;
  maxDistance: number;
  onSwipe: () => void;
  enabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}
