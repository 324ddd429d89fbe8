import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistItem, Plan } from '../../api/plans';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useChecklistActions } from '../../hooks/plans/usePlanActions';
import { playHaptic } from '../../services/haptics';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

interface ChecklistRowProps {
  plan: Plan;
  item: ChecklistItem;
  isEditable: boolean;
}

export function ChecklistRow({ plan, item, isEditable }: ChecklistRowProps) {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useStyles();
  const userId = useCurrentUserId();
  const { updateItem, deleteItem } = useChecklistActions(plan.id);
  const claimant = plan.responses.find(({ user }) => user.id === item.claimedById)?.user;
  const isMine = item.claimedById === userId;
  const isDone = (updateItem.isPending ? updateItem.variables.done : undefined) ?? item.done;
  const canClaim = isEditable && !isDone && (isMine || !claimant);

  const toggleDone = () => {
    playHaptic('selection');
    updateItem.mutate({ id: item.id, done: !isDone });
  };
  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('checklist.removeTitle'),
      message: item.text,
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) deleteItem.mutate(item.id);
  };

  const controls = (
    <View style={styles.controls}>
      {canClaim && (
        <Chip
          label={t(isMine ? 'checklist.mine' : 'checklist.claim')}
          aria-label={t('checklist.claimItem', { text: item.text })}
          icon={isMine ? 'checkmark' : undefined}
          tone={isMine ? 'soft' : undefined}
          selected={isMine}
          disabled={updateItem.isPending}
          onPress={() => updateItem.mutate({ id: item.id, isClaimed: !isMine })}
        />
      )}
      {plan.creatorId === userId && (
        <IconButton
          icon="close"
          iconSize={18}
          color="textMuted"
          label={t('checklist.removeItem', { text: item.text })}
          onPress={() => void confirmRemoval()}
          style={styles.removeButton}
        />
      )}
    </View>
  );

  return (
    <ListRow
      role="checkbox"
      aria-checked={isDone}
      aria-label={item.text}
      leading={
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isDone ? 'success' : 'textMuted'}
        />
      }
      title={item.text}
      subtitle={canClaim ? undefined : claimant?.displayName}
      trailing={isEditable && controls}
      onPress={isEditable ? toggleDone : undefined}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { flexDirection: 'row', alignItems: 'center' },
  removeButton: { marginEnd: -spacing.md },
}));
