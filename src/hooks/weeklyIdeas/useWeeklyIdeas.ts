import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  answerWeeklyIdea,
  createPlanFromIdea,
  fetchWeeklyIdeas,
  weeklyIdeasKey,
  type WeeklyAnswer,
  type WeeklyIdeaList,
} from '../../api/weeklyIdeas';
import { usePlanMutation } from '../plans/usePlanMutation';

export function useWeeklyIdeasQuery() {
  return useQuery({ queryKey: weeklyIdeasKey, queryFn: fetchWeeklyIdeas });
}

export function useAnswerWeeklyIdea(ideaId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answer: WeeklyAnswer) => answerWeeklyIdea(ideaId, answer),
    onSuccess: (answeredIdea) =>
      queryClient.setQueryData<WeeklyIdeaList>(
        weeklyIdeasKey,
        (list) =>
          list && {
            ...list,
            ideas: list.ideas.map((idea) => (idea.id === ideaId ? answeredIdea : idea)),
          },
      ),
  });
}

export function useCreatePlanFromIdea(ideaId: string) {
  return usePlanMutation(() => createPlanFromIdea(ideaId));
}
