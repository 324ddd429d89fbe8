import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '../../api/plans';
import { isAwaitingAnswer, isPlanActive } from '../../hooks/plans/planState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PlanAnswerButtons } from './PlanAnswerButtons';
import { getPlanAppearance } from './planAppearances';
import { PlanStateBadge } from './PlanStateBadge';
import { formatAttendance, formatPlanTime, getHostName } from './planText';

export function PlanCard({ plan, currentChatId }: { plan: Plan; currentChatId?: string }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { icon, tint } = getPlanAppearance(plan);
  const isInvitation = isAwaitingAnswer(plan);
  const placeName = plan.placeName === plan.title ? null : plan.placeName;
  return (
    <Card role="group" aria-label={plan.title} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Plan', { planId: plan.id })}
        style={styles.summary}
      >
        <CardHeading
          size="large"
          leading={<IconTile icon={icon} tint={isPlanActive(plan) ? tint : undefined} />}
          title={plan.title}
          subtitle={[formatPlanTime(plan), placeName].filter(Boolean).join('\n')}
          trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        />
        <View style={styles.status}>
          {(!isInvitation || plan.isShowCancelled) && <PlanStateBadge plan={plan} />}
          {isPlanActive(plan) && (
            <Text variant="secondary" color={isInvitation ? 'text' : 'textMuted'}>
              {isInvitation && `${t('plan.invitedBy', { name: getHostName(plan) })} · `}
              {plan.myAnswer === 'no' ? t('plan.declined') : formatAttendance(plan)}
            </Text>
          )}
        </View>
      </Touchable>
      {isInvitation && <PlanAnswerButtons plan={plan} size="small" currentChatId={currentChatId} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  summary: { gap: 10 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
