import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InviteeFields } from '../../components/plans/InviteeFields';
import { PlanFormFields } from '../../components/plans/PlanFormFields';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { PlanFormValues } from '../../hooks/plans/planForm';
import { useInitialPlanValues } from '../../hooks/plans/useInitialPlanValues';
import { usePlanForm } from '../../hooks/plans/usePlanForm';
import { usePlanSubmission } from '../../hooks/plans/usePlanSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';

export function MakePlanScreen({ route }: ScreenProps<'MakePlan'>) {
  const { t } = useTranslation('plans');
  const { chatId, ...prefill } = route.params ?? {};
  const query = useInitialPlanValues(prefill);
  if (query.data) return <MakePlanForm initialValues={query.data} chatId={chatId} />;
  return (
    <Screen header={<StackHeader title={t('makePlan')} />} padded={false}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

interface MakePlanFormProps {
  initialValues: PlanFormValues;
  chatId?: string;
}

function MakePlanForm({ initialValues, chatId }: MakePlanFormProps) {
  const { t } = useTranslation('plans');
  const isOnline = useIsOnline();
  const form = usePlanForm(initialValues);
  const submission = usePlanSubmission(chatId, form.isDirty);

  const submitForm = () => {
    const fields = form.validateFields();
    if (fields) submission.submitPlan(fields);
  };

  return (
    <Screen
      header={<StackHeader title={t('makePlan')} />}
      padded={false}
      footer={
        <Button
          label={submission.submitLabel}
          loading={submission.isSubmitting}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <PlanFormFields form={form} />
      <InviteeFields invitees={submission.invitees} />
    </Screen>
  );
}
