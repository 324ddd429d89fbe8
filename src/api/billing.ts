import type { Schemas } from './client';

export type BillingStatus = Schemas['BillingStatus'];
export type Tier = BillingStatus['tier'];
export type Store = BillingStatus['stores'][number];

export const billingKeys = {
  // Under `account`, so that one invalidation refreshes the tier everywhere.
  status: ['account', 'billing'],
  prices: ['storePrices'],
} as const;

const TIERS: Tier[] = ['free', 'plus', 'pro'];

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}
