import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import { tintNames, type Tint } from './palette';

export type IconName = IoniconsIconName;

export interface Appearance {
  icon: IconName;
  tint: Tint;
}

export const roomAppearances = {
  general: { icon: 'chatbubbles-outline', tint: 'coral' },
  friends: { icon: 'people-outline', tint: 'amber' },
  settle: { icon: 'hammer-outline', tint: 'lilac' },
  relationships: { icon: 'heart-outline', tint: 'rose' },
  coparenting: { icon: 'home-outline', tint: 'sky' },
  parenting: { icon: 'happy-outline', tint: 'sage' },
} as const satisfies Record<string, Appearance>;

/** Maps `personId` to a tint that is the same on every screen and device. */
export function getPersonTint(personId: string): Tint {
  let hash = 0;
  for (let index = 0; index < personId.length; index += 1) {
    hash = (hash * 31 + personId.charCodeAt(index)) % 1_000_003;
  }
  return tintNames[hash % tintNames.length] ?? 'amber';
}
