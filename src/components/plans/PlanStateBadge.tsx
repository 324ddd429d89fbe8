import { useTranslation } from 'react-i18next';

import type { Plan } from '../../api/plans';
import { createStyles, type IconName } from '../../theme';
import { Badge } from '../Badge';
import type { Tone } from '../Chip';

const APPEARANCES: Record<Plan['state'], { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  invited: { icon: 'hourglass-outline', tone: 'soft' },
  on: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  past: { icon: 'time-outline', tone: 'neutral' },
};

interface PlanStateBadgeProps {
  plan: Pick<Plan, 'state' | 'isShowCancelled'>;
  /** Draws an outline, because a tint is the same in both schemes and the tones are not. */
  isOnTint?: boolean;
}

export function PlanStateBadge({ plan, isOnTint }: PlanStateBadgeProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { state } = plan;
  if (plan.isShowCancelled && state !== 'cancelled') {
    return <Badge icon="alert-circle" tone="danger" label={t('states.showCancelled')} />;
  }
  const { icon, tone } = APPEARANCES[state];
  return (
    <Badge
      icon={icon}
      tone={isOnTint ? 'accent' : tone}
      label={t(`states.${state}`)}
      style={isOnTint && styles.outlined}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  outlined: { borderWidth: 1, borderColor: colors.onTint, backgroundColor: colors.transparent },
}));
