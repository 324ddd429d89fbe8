import type { Schemas } from '../api/client';

export const TIER_TABLE: Schemas['TierTable'] = {
  tiers: [
    { tier: 'free', aiReplies: 30, images: 2, weeklyIdeas: 1 },
    { tier: 'plus', aiReplies: null, images: 20, weeklyIdeas: 3 },
    { tier: 'pro', aiReplies: null, images: 50, weeklyIdeas: 7 },
  ],
  fairUseDailyReplyCount: 500,
};
