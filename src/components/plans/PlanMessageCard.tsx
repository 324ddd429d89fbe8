import { useTranslation } from 'react-i18next';

import { usePlanQuery } from '../../hooks/plans/usePlanQueries';
import { radii } from '../../theme';
import { Button } from '../Button';
import { Skeleton } from '../Skeleton';
import { PlanCard } from './PlanCard';

/** The card that a plan made from a chat leaves in its thread. */
export function PlanMessageCard({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation('plans');
  const { data: plan, isError, refetch } = usePlanQuery(cardId);
  if (plan) return <PlanCard plan={plan} currentChatId={chatId} />;
  if (!isError) return <Skeleton height={118} radius={radii.md} />;
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('plan.reload')}
      onPress={() => void refetch()}
    />
  );
}
