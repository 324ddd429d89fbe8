import { View } from 'react-native';

import type { Plan } from '../../api/plans';
import { isPlanActive } from '../../hooks/plans/planState';
import { createStyles } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { getPlanAppearance } from './planAppearances';
import { PlanStateBadge } from './PlanStateBadge';
import { formatPlanTime } from './planText';

interface PlanHeroProps {
  plan: Pick<
    Plan,
    'title' | 'occasion' | 'category' | 'state' | 'isShowCancelled' | 'startsAt' | 'timeZone'
  >;
  placeName: string | null;
  byline: string;
}

/** The invitation card at the top of a plan and of its link's preview. */
export function PlanHero({ plan, placeName, byline }: PlanHeroProps) {
  const styles = useStyles();
  const { icon, tint } = getPlanAppearance(plan);
  const isTinted = isPlanActive(plan) && !plan.isShowCancelled;
  const color = isTinted ? 'onTint' : 'text';
  return (
    <Card tint={isTinted ? tint : undefined} style={styles.card}>
      <View style={styles.topRow}>
        <Icon name={icon} size={32} color={color} />
        <PlanStateBadge plan={plan} isOnTint={isTinted} />
      </View>
      <Text variant="caption" color={color}>
        {byline}
      </Text>
      <Text
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.4}
        color={color}
        style={styles.title}
      >
        {plan.title}
      </Text>
      <Text color={color} weight="medium">
        {formatPlanTime(plan)}
      </Text>
      {placeName && placeName !== plan.title ? <Text color={color}>{placeName}</Text> : null}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: 2, padding: 20, borderRadius: radii.xl },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingBottom: spacing.xl,
  },
  title: { paddingBottom: spacing.xs, fontSize: 28, lineHeight: 34 },
}));
