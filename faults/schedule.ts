import fc from 'fast-check';

import { SERVICE_NAMES, type ServiceName } from './deployment';

export interface Fault {
  target: ServiceName | 'connections' | 'responses';
  /** The share of the step's messages that is delivered before the fault. */
  deliveredFraction: number;
  downtimeMs: number;
}

const TARGETS = [...SERVICE_NAMES, 'connections', 'responses'] as const;

/**
 * Returns `cycleCount` cycles that each hit every target once. The slow worker is first in each,
 * so that the lease of the reply that it was writing expires during the other faults.
 */
export function buildSchedule(seed: number, cycleCount: number): Fault[] {
  const [firstTarget, ...otherTargets] = TARGETS;
  const orders = fc.shuffledSubarray(otherTargets, { minLength: otherTargets.length });
  const targets = fc
    .sample(orders, { seed, numRuns: cycleCount, unbiased: true })
    .flatMap((order) => [firstTarget, ...order]);
  const timing = fc.record({
    deliveredFraction: fc.constantFrom(0.1, 0.3, 0.5),
    downtimeMs: fc.constantFrom(0, 500, 2000),
  });
  return fc
    .sample(timing, { seed, numRuns: targets.length, unbiased: true })
    .map((item, index) => ({ ...item, target: targets[index]! }));
}
