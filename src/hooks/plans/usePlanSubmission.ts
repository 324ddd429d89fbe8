import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanCreation } from '../../api/plans';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { showToast } from '../../stores/toastStore';
import { useCurrentUserId } from '../account/useCurrentUser';
import { buildChatQueryOptions } from '../thread/useChatQuery';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useCreatePlan } from './usePlanActions';

export type InviteeSelection = ReturnType<typeof useInviteeSelection>;

/** The friends who are picked, and for a plan made from a chat, whether all its members are. */
function useInviteeSelection(chatId: string | undefined) {
  const userId = useCurrentUserId();
  const [friendIds, setFriendIds] = useState<string[]>([]);
  const [includesChat, setIncludesChat] = useState(true);
  const chat = useQuery({ ...buildChatQueryOptions(chatId ?? ''), enabled: !!chatId }).data;
  const members = chat && includesChat ? chat.members : [];
  const chatInviteeIds = members.map(({ id }) => id).filter((id) => id !== userId);
  const inviteeIds = [...new Set([...chatInviteeIds, ...friendIds])];
  return {
    chat,
    includesChat,
    setIncludesChat,
    chatInviteeIds,
    friendIds,
    setFriendIds,
    inviteeIds,
  };
}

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
