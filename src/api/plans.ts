import { api, httpClient, type Schemas } from './client';

export type Plan = Schemas['Plan'];
export type PlanAnswer = Schemas['PlanAnswerInput']['answer'];
export type PlanCreation = Schemas['PlanCreation'];
export type PlanUpdate = Schemas['PlanUpdate'];
export type PlanPreview = Schemas['PlanPreview'];
export type Occasion = Plan['occasion'];
export type ChecklistItem = Schemas['ChecklistItem'];
export type ChecklistItemUpdate = Schemas['ChecklistItemUpdate'];

export const planKeys = {
  all: ['plans'],
  list: ['plans', 'list'],
  detail: (planId: string) => ['plans', 'detail', planId],
  preview: (code: string) => ['plans', 'preview', code],
} as const;

export async function fetchPlans() {
  return (await api.get('/api/v1/plans')).plans;
}

export function fetchPlan(planId: string) {
  return api.get('/api/v1/plans/{plan_id}', { path: { plan_id: planId } });
}

export function createPlan(body: PlanCreation) {
  return api.post('/api/v1/plans', { body });
}

export function updatePlan(planId: string, body: PlanUpdate) {
  return api.patch('/api/v1/plans/{plan_id}', { path: { plan_id: planId }, body });
}

export function cancelPlan(planId: string) {
  return api.post('/api/v1/plans/{plan_id}/cancel', { path: { plan_id: planId } });
}

export function answerPlan(planId: string, answer: PlanAnswer) {
  return api.put('/api/v1/plans/{plan_id}/answer', { path: { plan_id: planId }, body: { answer } });
}

export function addInvitees(planId: string, inviteeIds: string[]) {
  return api.post('/api/v1/plans/{plan_id}/invitees', {
    path: { plan_id: planId },
    body: { inviteeIds },
  });
}

export function createPlanLink(planId: string) {
  return api.post('/api/v1/plans/{plan_id}/link', { path: { plan_id: planId } });
}

export function revokePlanLink(planId: string) {
  return api.delete('/api/v1/plans/{plan_id}/link', { path: { plan_id: planId } });
}

export function fetchPlanPreview(code: string) {
  return api.get('/api/v1/plan-invites/{code}', { path: { code } });
}

export function answerPlanInvite(code: string, answer: PlanAnswer) {
  return api.post('/api/v1/plan-invites/{code}/answer', { path: { code }, body: { answer } });
}

export function draftEvent(body: Schemas['EventDraftRequest']) {
  return api.post('/api/v1/event-drafts', { body });
}

export async function fetchPlanCalendar(planId: string) {
  const response = await httpClient.get<string>(`/api/v1/plans/${planId}/calendar`, {
    responseType: 'text',
  });
  return response.data;
}

export function addChecklistItem(planId: string, body: Schemas['ChecklistItemCreation']) {
  return api.post('/api/v1/plans/{plan_id}/checklist', { path: { plan_id: planId }, body });
}

export function updateChecklistItem(planId: string, itemId: string, body: ChecklistItemUpdate) {
  return api.patch('/api/v1/plans/{plan_id}/checklist/{item_id}', {
    path: { plan_id: planId, item_id: itemId },
    body,
  });
}

export function deleteChecklistItem(planId: string, itemId: string) {
  return api.delete('/api/v1/plans/{plan_id}/checklist/{item_id}', {
    path: { plan_id: planId, item_id: itemId },
  });
}
