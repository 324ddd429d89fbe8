import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../api/plans';
import { useCancelPlan } from '../../hooks/plans/usePlanActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requestConfirmation } from '../../stores/confirmationStore';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { InvitePeopleSheet } from './InvitePeopleSheet';

/** The header buttons of a plan's host, with the sheets that they open. */
export function HostActions({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const cancelPlan = useCancelPlan(plan.id);
  // Nobody has been invited to a draft, so inviting is the next step.
  const [openSheet, setOpenSheet] = useState<'invite' | 'menu' | null>(
    plan.state === 'draft' ? 'invite' : null,
  );
  const closeSheet = () => setOpenSheet(null);

  const editPlan = () => {
    closeSheet();
    navigation.navigate('EditPlan', { planId: plan.id });
  };
  const confirmCancellation = async () => {
    closeSheet();
    const isConfirmed = await requestConfirmation({
      title: t('plan.cancelTitle'),
      message: t('plan.cancelMessage'),
      confirmLabel: t('plan.cancel'),
      cancelLabel: t('plan.keep'),
      destructive: true,
    });
    if (isConfirmed) cancelPlan.mutate();
  };

  return (
    <>
      <IconButton
        icon="person-add-outline"
        iconSize={22}
        label={t('plan.invite')}
        disabled={!isOnline}
        onPress={() => setOpenSheet('invite')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('plan.menu')}
        disabled={!isOnline || cancelPlan.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <InvitePeopleSheet plan={plan} visible={openSheet === 'invite'} onClose={closeSheet} />
      <Sheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        caption={t('plan.menu')}
        padded={false}
      >
        <ListRow icon="create-outline" title={t('plan.edit')} onPress={editPlan} />
        <ListRow
          destructive
          icon="close-circle-outline"
          title={t('plan.cancel')}
          onPress={() => void confirmCancellation()}
        />
      </Sheet>
    </>
  );
}
