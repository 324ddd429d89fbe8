import type { Plan } from '../../api/plans';

export function isPlanActive({ state }: Pick<Plan, 'state'>): boolean {
  return state !== 'cancelled' && state !== 'past';
}

export function isAwaitingAnswer(plan: Plan): boolean {
  return isPlanActive(plan) && plan.myAnswer === null;
}

export function isUpcoming(plan: Plan): boolean {
  return isPlanActive(plan) && plan.myAnswer !== 'no';
}
