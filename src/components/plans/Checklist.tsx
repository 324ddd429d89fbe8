import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '../../api/plans';
import { MAX_CHECKLIST_ITEM_COUNT, MAX_CHECKLIST_TEXT_LENGTH } from '../../hooks/plans/planForm';
import { isPlanActive } from '../../hooks/plans/planState';
import { useChecklistActions } from '../../hooks/plans/usePlanActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { SectionLabel } from '../SectionLabel';
import { TextField } from '../TextField';
import { ChecklistRow } from './ChecklistRow';

export function Checklist({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isEditable = isPlanActive(plan) && (plan.myAnswer === 'yes' || plan.myAnswer === 'maybe');
  const itemCount = plan.checklist.length;
  if (itemCount === 0 && !isEditable) return null;

  const doneCount = plan.checklist.filter((item) => item.done).length;
  const progressText = t('checklist.progress', { doneCount, itemCount });
  return (
    <>
      <SectionLabel inset>
        {t('checklist.title')}
        {itemCount > 0 && ` · ${progressText}`}
      </SectionLabel>
      {itemCount > 0 && (
        <View style={styles.inset}>
          <ProgressBar label={progressText} progress={doneCount / itemCount} />
        </View>
      )}
      {plan.checklist.map((item) => (
        <ChecklistRow key={item.id} plan={plan} item={item} isEditable={isEditable && isOnline} />
      ))}
      {isEditable && itemCount < MAX_CHECKLIST_ITEM_COUNT && <NewItemField planId={plan.id} />}
    </>
  );
}

function NewItemField({ planId }: { planId: string }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { addItem } = useChecklistActions(planId);
  const [item, setItem] = useState({ clientId: '', text: '' });
  const canSubmit = isOnline && item.text.trim() !== '' && !addItem.isPending;
  const submitItem = () => {
    if (canSubmit) addItem.mutate(item, { onSuccess: () => setItem({ clientId: '', text: '' }) });
  };
  return (
    <TextField
      hideLabel
      label={t('checklist.newItem')}
      placeholder={t('checklist.newItem')}
      value={item.text}
      onChangeText={(text) => setItem({ clientId: randomUUID(), text })}
      maxLength={MAX_CHECKLIST_TEXT_LENGTH}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={submitItem}
      containerStyle={styles.inset}
      trailing={
        <IconButton
          icon="add"
          label={t('checklist.add')}
          disabled={!canSubmit}
          onPress={submitItem}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
