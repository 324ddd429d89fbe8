import { useMutation } from '@tanstack/react-query';

import {
  addChecklistItem,
  addInvitees,
  answerPlan,
  answerPlanInvite,
  cancelPlan,
  createPlan,
  deleteChecklistItem,
  fetchPlanCalendar,
  updateChecklistItem,
  updatePlan,
  type ChecklistItemUpdate,
  type PlanAnswer,
  type PlanUpdate,
} from '../../api/plans';
import { saveTextFile } from '../../services/textFiles';
import { usePlanMutation } from './usePlanMutation';

export function useCreatePlan() {
  return usePlanMutation(createPlan);
}

export function useUpdatePlan(planId: string) {
  return usePlanMutation((changes: PlanUpdate) => updatePlan(planId, changes));
}

export function useCancelPlan(planId: string) {
  return usePlanMutation(() => cancelPlan(planId));
}

export function useAnswerPlan(planId: string) {
  return usePlanMutation((answer: PlanAnswer) => answerPlan(planId, answer));
}

export function useAnswerPlanInvite(code: string) {
  return usePlanMutation((answer: PlanAnswer) => answerPlanInvite(code, answer));
}

export function useAddInvitees(planId: string) {
  return usePlanMutation((inviteeIds: string[]) => addInvitees(planId, inviteeIds));
}

export function useChecklistActions(planId: string) {
  return {
    addItem: usePlanMutation((item: { clientId: string; text: string }) =>
      addChecklistItem(planId, item),
    ),
    updateItem: usePlanMutation(({ id, ...changes }: ChecklistItemUpdate & { id: string }) =>
      updateChecklistItem(planId, id, changes),
    ),
    deleteItem: usePlanMutation((itemId: string) => deleteChecklistItem(planId, itemId)),
  };
}

export function useAddToCalendar(planId: string) {
  return useMutation({
    mutationFn: async () =>
      saveTextFile('emcee-plan.ics', await fetchPlanCalendar(planId), 'text/calendar'),
  });
}
