import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const FRAME_MS = 40;
const FRACTION_PER_FRAME = 0.3;

/** Returns a whole number that moves towards `target` whenever `target` changes. */
export function useCountUp(target: number): number {
  const [value, setValue] = useState(target);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (value === target || isMotionReduced) return;
    const increment = Math.ceil(Math.abs(target - value) * FRACTION_PER_FRAME);
    const timer = setTimeout(
      () => setValue(value + Math.sign(target - value) * increment),
      FRAME_MS,
    );
    return () => clearTimeout(timer);
  }, [isMotionReduced, target, value]);

  return isMotionReduced ? target : value;
}
