import { useTranslation } from 'react-i18next';

import type { Plan } from '../../api/plans';
import type { IconName } from '../../theme';
import { Badge } from '../Badge';
import type { Tone } from '../Chip';

const APPEARANCES: Record<Plan['state'], { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  invited: { icon: 'hourglass-outline', tone: 'soft' },
  on: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  past: { icon: 'time-outline', tone: 'neutral' },
};

export function PlanStateBadge({ plan }: { plan: Pick<Plan, 'state' | 'isShowCancelled'> }) {
  const { t } = useTranslation('plans');
  const { state } = plan;
  if (plan.isShowCancelled && state !== 'cancelled') {
    return <Badge icon="alert-circle" tone="danger" label={t('states.showCancelled')} />;
  }
  return <Badge {...APPEARANCES[state]} label={t(`states.${state}`)} />;
}
