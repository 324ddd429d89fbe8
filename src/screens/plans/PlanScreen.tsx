import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import type { Plan } from '../../api/plans';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ContactRows } from '../../components/places/ContactRows';
import { OpenStreetMapCredit } from '../../components/places/OpenStreetMapCredit';
import { Checklist } from '../../components/plans/Checklist';
import { GuestList } from '../../components/plans/GuestList';
import { HostActions } from '../../components/plans/HostActions';
import { PlanAnswerButtons } from '../../components/plans/PlanAnswerButtons';
import { PlanHero } from '../../components/plans/PlanHero';
import { getHostName } from '../../components/plans/planText';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useOpenChat } from '../../hooks/chats/useOpenChat';
import { isPlanActive } from '../../hooks/plans/planState';
import { useAddToCalendar } from '../../hooks/plans/usePlanActions';
import { usePlanQuery } from '../../hooks/plans/usePlanQueries';
import type { ScreenProps } from '../../navigation/types';
import { createStyles, radii } from '../../theme';

export function PlanScreen({ navigation, route }: ScreenProps<'Plan'>) {
  const { t } = useTranslation('plans');
  const userId = useCurrentUserId();
  const query = usePlanQuery(route.params.planId);
  // This also replaces a cached plan to which the user has lost access.
  const isMissing = hasErrorCode(query.error, 'plan_not_found');
  const activePlan = !isMissing && query.data && isPlanActive(query.data) ? query.data : null;
  const isHost = query.data?.creatorId === userId;
  return (
    <Screen
      header={
        <StackHeader
          title={t('plan.title')}
          actions={activePlan && isHost && <HostActions plan={activePlan} />}
        />
      }
      padded={false}
      onRefresh={query.refetch}
      footer={
        activePlan &&
        !isHost && (
          <>
            <Text variant="label" color="textMuted">
              {t('plan.question')}
            </Text>
            <PlanAnswerButtons plan={activePlan} />
          </>
        )
      }
    >
      {isMissing ? (
        <EmptyState
          icon="calendar-outline"
          title={t('plan.missingTitle')}
          message={t('plan.missingMessage')}
          action={{
            label: t('plan.showYours'),
            onPress: () => navigation.popTo('Plans', { tab: 'yours' }),
          }}
        />
      ) : (
        <QueryState query={query} skeleton={<PlanSkeleton />}>
          {(plan) => <PlanDetails plan={plan} isHost={isHost} />}
        </QueryState>
      )}
    </Screen>
  );
}

function PlanSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.introduction}>
        <Skeleton height={200} radius={radii.xl} />
      </View>
      <SkeletonRows rowCount={3} />
    </>
  );
}

function PlanDetails({ plan, isHost }: { plan: Plan; isHost: boolean }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const openChat = useOpenChat();
  const addToCalendar = useAddToCalendar(plan.id);
  const { chatId } = plan;
  const byline = isHost ? t('plan.hostedByYou') : t('plan.hostedBy', { name: getHostName(plan) });
  return (
    <View style={styles.details}>
      <View style={styles.introduction}>
        <PlanHero plan={plan} placeName={plan.placeName} byline={byline} />
        {plan.inviteText ? (
          <Text selectable variant="message">
            {plan.inviteText}
          </Text>
        ) : null}
        {chatId ? (
          <Button
            variant={isHost ? 'primary' : 'secondary'}
            icon="chatbubble-outline"
            label={t('plan.openChat')}
            onPress={() => openChat(chatId)}
          />
        ) : null}
      </View>
      <ContactRows {...plan} />
      {isPlanActive(plan) && (
        <ListRow
          icon="calendar-outline"
          title={t('plan.addToCalendar')}
          chevron
          disabled={addToCalendar.isPending}
          onPress={() => addToCalendar.mutate()}
        />
      )}
      <GuestList plan={plan} />
      <Checklist plan={plan} />
      {plan.placeId ? <OpenStreetMapCredit /> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: { paddingBottom: spacing.lg },
  introduction: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.sm },
}));
