import type { Schemas } from './client';

export type CurrentUser = Schemas['Me'];
export type ProfileUpdate = Schemas['ProfileUpdate'];
export type FreeTime = CurrentUser['freeTimes'][number];
export type Interest = CurrentUser['interests'][number];

export const accountKeys = {
  profile: ['account', 'profile'],
  usage: ['account', 'usage'],
  devices: ['account', 'devices'],
  passkeys: ['account', 'passkeys'],
  tiers: ['tiers'],
} as const;
