import type { Schemas } from './client';

export type CurrentUser = Schemas['Account'];
export type ProfileUpdate = Schemas['AccountChanges'];
export type FreeTime = CurrentUser['freeTimes'][number];
export type Interest = CurrentUser['interests'][number];

export const accountKeys = {
  all: ['account'],
  profile: ['account', 'profile'],
  usage: ['account', 'usage'],
  devices: ['account', 'devices'],
  passkeys: ['account', 'passkeys'],
  tiers: ['tiers'],
  legalLinks: ['legalLinks'],
} as const;

export const QUOTAS = ['aiReplies', 'images', 'weeklyIdeas'] as const;
export type Quota = (typeof QUOTAS)[number];
