import type { Occasion, Plan } from '../../api/plans';
import type { Appearance } from '../../theme';
import { categoryAppearances } from '../places/categoryAppearances';

export const occasionAppearances: Record<Occasion, Appearance> = {
  none: { icon: 'calendar-outline', tint: 'amber' },
  birthday: { icon: 'gift-outline', tint: 'rose' },
  gamenight: { icon: 'dice-outline', tint: 'lilac' },
  party: { icon: 'balloon-outline', tint: 'coral' },
  other: { icon: 'sparkles-outline', tint: 'sky' },
};

export function getPlanAppearance(plan: Pick<Plan, 'occasion' | 'category'>): Appearance {
  return plan.occasion === 'none' && plan.category
    ? categoryAppearances[plan.category]
    : occasionAppearances[plan.occasion];
}
