import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanCreation } from '../../api/plans';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { showToast } from '../../stores/toastStore';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useInviteeSelection } from './useInviteeSelection';
import { useCreatePlan } from './usePlanActions';

/** What Make plan and Host event share: the invitees, sending, and leaving the form. */
export function usePlanSubmission(chatId: string | undefined, isFormDirty: boolean) {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const createPlan = useCreatePlan();
  const [clientId] = useState(randomUUID);
  const invitees = useInviteeSelection(chatId);
  const { inviteeIds } = invitees;
  const allowLeaving = useDiscardConfirmation(isFormDirty || invitees.friendIds.length > 0);

  const submitPlan = (fields: Omit<PlanCreation, 'clientId' | 'chatId' | 'inviteeIds'>) =>
    createPlan.mutate(
      { ...fields, clientId, chatId, inviteeIds },
      {
        onSuccess: (plan) => {
          playHaptic('success');
          if (inviteeIds.length > 0) showToast(t('plan.sent'));
          allowLeaving();
          if (chatId) navigation.popTo('Thread', { chatId });
          else navigation.replace('Plan', { planId: plan.id });
        },
      },
    );

  const submitLabel =
    inviteeIds.length > 0
      ? t('form.send', { count: inviteeIds.length })
      : t(chatId ? 'form.sendToChat' : 'form.sendWithLink');
  return { invitees, submitPlan, submitLabel, isSubmitting: createPlan.isPending };
}
