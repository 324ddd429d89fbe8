import { api, type Schemas } from './client';

export type WeeklyIdea = Schemas['WeeklyIdea'];
export type WeeklyIdeaList = Schemas['WeeklyIdeaList'];
export type WeeklyAnswer = Schemas['WeeklyAnswerInput']['answer'];

export const weeklyIdeasKey = ['weeklyIdeas'] as const;

export function fetchWeeklyIdeas() {
  return api.get('/api/v1/weekly-ideas');
}

export function answerWeeklyIdea(ideaId: string, answer: WeeklyAnswer) {
  return api.put('/api/v1/weekly-ideas/{idea_id}/answer', {
    path: { idea_id: ideaId },
    body: { answer },
  });
}

export function createPlanFromIdea(ideaId: string) {
  return api.post('/api/v1/weekly-ideas/{idea_id}/plan', { path: { idea_id: ideaId } });
}
