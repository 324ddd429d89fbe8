import type { Appearance } from '../../theme';

export const STEP_APPEARANCES = {
  name: { icon: 'hand-left-outline', tint: 'amber' },
  interests: { icon: 'heart-outline', tint: 'rose' },
  freeTimes: { icon: 'time-outline', tint: 'sage' },
  location: { icon: 'location-outline', tint: 'sky' },
} as const satisfies Record<string, Appearance>;

export type ProfileStep = keyof typeof STEP_APPEARANCES;
