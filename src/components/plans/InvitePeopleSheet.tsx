import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '../../api/plans';
import { useAddInvitees } from '../../hooks/plans/usePlanActions';
import { usePlanLink } from '../../hooks/plans/usePlanLink';
import { copyText } from '../../services/clipboard';
import { shareText } from '../../services/sharing';
import { requestConfirmation } from '../../stores/confirmationStore';
import { showToast } from '../../stores/toastStore';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { FriendMultiSelect } from '../friends/FriendMultiSelect';
import { IconButton } from '../IconButton';
import { QueryState } from '../QueryState';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { formatPlanTime } from './planText';

interface InvitePeopleSheetProps {
  plan: Plan;
  visible: boolean;
  onClose: () => void;
}

export function InvitePeopleSheet({ plan, visible, onClose }: InvitePeopleSheetProps) {
  const { t } = useTranslation('plans');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addInvitees = useAddInvitees(plan.id);

  const sendInvitations = () =>
    addInvitees.mutate(selectedIds, {
      onSuccess: () => {
        showToast(t('plan.sent'));
        setSelectedIds([]);
        onClose();
      },
    });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('plan.invite')}
      padded={false}
      footer={
        selectedIds.length > 0 && (
          <Button
            label={t('form.send', { count: selectedIds.length })}
            loading={addInvitees.isPending}
            onPress={sendInvitations}
          />
        )
      }
    >
      <LinkCard plan={plan} />
      <SectionLabel inset>{t('weekly.friends')}</SectionLabel>
      <FriendMultiSelect
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        unavailableIds={plan.responses.map(({ user }) => user.id)}
        unavailableLabel={t('plan.alreadyInvited')}
      />
    </Sheet>
  );
}

function LinkCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { query, resetLink } = usePlanLink(plan.id);

  const confirmReset = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('link.resetTitle'),
      message: t('link.resetMessage'),
      confirmLabel: t('link.reset'),
      destructive: true,
    });
    if (isConfirmed) resetLink.mutate();
  };
  const shareLink = (url: string) =>
    shareText(t('link.shareMessage', { title: plan.title, time: formatPlanTime(plan), url }));

  return (
    <Card style={styles.card}>
      <Text weight="medium">{t('link.title')}</Text>
      <Text variant="caption" color="textMuted">
        {t('link.hint')}
      </Text>
      <QueryState query={query} skeleton={<Skeleton height={92} />}>
        {({ url }) => (
          <>
            <View style={styles.link}>
              <Text selectable variant="secondary" color="accentText" style={styles.url}>
                {url.replace(/^https?:\/\//, '')}
              </Text>
              <IconButton
                icon="refresh"
                iconSize={20}
                color="textMuted"
                label={t('link.reset')}
                disabled={resetLink.isPending}
                onPress={() => void confirmReset()}
              />
            </View>
            <View style={styles.actions}>
              <Button
                size="small"
                icon="share-outline"
                label={t('link.share')}
                onPress={() => void shareLink(url)}
              />
              <Button
                size="small"
                variant="secondary"
                label={t('link.copy')}
                onPress={() => void copyText(url)}
              />
            </View>
          </>
        )}
      </QueryState>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, marginHorizontal: spacing.lg, paddingBottom: spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  url: { flex: 1, minWidth: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
