import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '../../api/plans';
import { isAwaitingAnswer, isUpcoming } from '../../hooks/plans/planState';
import { usePlansQuery } from '../../hooks/plans/usePlanQueries';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { RefreshableScrollView } from '../places/RefreshableScrollView';
import { SkeletonCards } from '../places/SkeletonCards';
import { useCardStyles } from '../places/useCardStyles';
import { QueryState } from '../QueryState';
import { SectionLabel } from '../SectionLabel';
import { PlanCard } from './PlanCard';

const SECTIONS = ['invitations', 'upcoming', 'closed'] as const;

function getSection(plan: Plan): (typeof SECTIONS)[number] {
  if (isAwaitingAnswer(plan)) return 'invitations';
  return isUpcoming(plan) ? 'upcoming' : 'closed';
}

export function YourPlansTab() {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const navigation = useAppNavigation();
  const query = usePlansQuery();

  const renderPlans = (plans: Plan[]) =>
    plans.length === 0 ? (
      <EmptyState
        icon="calendar-outline"
        title={t('yours.emptyTitle')}
        message={t('yours.emptyMessage')}
        action={{ label: t('makePlan'), onPress: () => navigation.navigate('MakePlan') }}
      >
        <Button
          variant="ghost"
          label={t('hostEvent')}
          onPress={() => navigation.navigate('HostEvent')}
        />
      </EmptyState>
    ) : (
      <View style={cardStyles.list}>
        {SECTIONS.map((section) => {
          const sectionPlans = plans.filter((plan) => getSection(plan) === section);
          return (
            sectionPlans.length > 0 && (
              <Fragment key={section}>
                <SectionLabel style={styles.label}>{t(`yours.${section}`)}</SectionLabel>
                {sectionPlans.map((plan) => (
                  <PlanCard key={plan.id} plan={plan} />
                ))}
              </Fragment>
            )
          );
        })}
      </View>
    );

  return (
    <RefreshableScrollView onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonCards />}>
        {renderPlans}
      </QueryState>
    </RefreshableScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({ label: { paddingTop: spacing.md } }));
