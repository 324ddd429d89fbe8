import { useTranslation } from 'react-i18next';

import { usePlanQuery } from '../../hooks/plans/usePlanQueries';
import { CardPlaceholder } from '../assistant/CardPlaceholder';
import { PlanCard } from './PlanCard';

/** The card that a plan made from a chat leaves in its thread. */
export function PlanMessageCard({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation('plans');
  const query = usePlanQuery(cardId);
  if (query.data) return <PlanCard plan={query.data} currentChatId={chatId} />;
  return <CardPlaceholder query={query} height={118} errorText={t('plan.unavailable')} />;
}
