import type { ViewProps } from 'react-native';
import type { CSSAnimationProperties, CSSTransitionProperties } from 'react-native-reanimated';

import { useReducedMotion } from '../hooks/useReducedMotion';
import { CssView } from './platform/CssView';

/** Durations need a unit, such as `'200ms'`, and a keyframe's `transform` must be a string. */
export type Motion = Partial<CSSAnimationProperties & CSSTransitionProperties>;

/**
 * A view with a CSS animation or transition, which Reanimated runs on a phone. Under reduced
 * motion, it has only `style`.
 */
export function MotionView({ motion, style, ...viewProps }: ViewProps & { motion?: Motion }) {
  const prefersReducedMotion = useReducedMotion();
  return <CssView {...viewProps} style={[style, prefersReducedMotion ? undefined : motion]} />;
}

export function buildTransition(
  property: Motion['transitionProperty'],
  durationMs: number,
): Motion {
  return {
    transitionProperty: property,
    transitionDuration: `${durationMs}ms`,
    transitionTimingFunction: 'ease-out',
  };
}
