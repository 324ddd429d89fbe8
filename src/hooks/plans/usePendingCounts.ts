import { useWeeklyIdeasQuery } from '../weeklyIdeas/useWeeklyIdeas';
import { isAwaitingAnswer } from './planState';
import { usePlansQuery } from './usePlanQueries';

/** Counts the invitations and weekly ideas that wait for the user's answer. */
export function usePendingCounts() {
  const plans = usePlansQuery().data ?? [];
  const ideas = useWeeklyIdeasQuery().data?.ideas ?? [];
  return {
    invitationCount: plans.filter(isAwaitingAnswer).length,
    ideaCount: ideas.filter((idea) => idea.myAnswer === null).length,
  };
}
