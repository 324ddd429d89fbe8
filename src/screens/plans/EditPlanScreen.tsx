import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '../../api/plans';
import { Button } from '../../components/Button';
import { PlanFormFields } from '../../components/plans/PlanFormFields';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { convertPlanToFormValues, MAX_INVITE_TEXT_LENGTH } from '../../hooks/plans/planForm';
import { useUpdatePlan } from '../../hooks/plans/usePlanActions';
import { usePlanForm } from '../../hooks/plans/usePlanForm';
import { usePlanQuery } from '../../hooks/plans/usePlanQueries';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { showToast } from '../../stores/toastStore';
import { createStyles } from '../../theme';

export function EditPlanScreen({ route }: ScreenProps<'EditPlan'>) {
  const { t } = useTranslation('plans');
  const query = usePlanQuery(route.params.planId);
  if (query.data) return <EditPlanForm plan={query.data} />;
  return (
    <Screen header={<StackHeader title={t('form.editTitle')} />} padded={false}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function EditPlanForm({ plan }: { plan: Plan }) {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const form = usePlanForm(convertPlanToFormValues(plan), plan.startsAt);
  const [inviteText, setInviteText] = useState(plan.inviteText);
  const updatePlan = useUpdatePlan(plan.id);
  const allowLeaving = useDiscardConfirmation(form.isDirty || inviteText !== plan.inviteText);

  const returnToPlan = () => {
    showToast(t('plan.saved'));
    allowLeaving();
    navigation.popTo('Plan', { planId: plan.id });
  };
  const submitForm = () => {
    const fields = form.validateFields();
    if (fields) updatePlan.mutate({ ...fields, inviteText }, { onSuccess: returnToPlan });
  };

  return (
    <Screen
      header={<StackHeader title={t('form.editTitle')} />}
      padded={false}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={updatePlan.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <PlanFormFields form={form} />
      <View style={styles.section}>
        <TextField
          multiline
          label={t('event.inviteText')}
          value={inviteText}
          onChangeText={setInviteText}
          maxLength={MAX_INVITE_TEXT_LENGTH}
        />
        <Text variant="caption" color="textMuted">
          {t('form.changeNotice')}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.lg, padding: spacing.lg },
}));
