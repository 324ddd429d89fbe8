import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeeklyIdeaList } from '../../api/weeklyIdeas';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useFriendsQuery } from '../../hooks/friends/useFriends';
import { useWeeklyIdeasQuery } from '../../hooks/weeklyIdeas/useWeeklyIdeas';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import type { ButtonProps } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconNote } from '../places/IconNote';
import { RefreshableScrollView } from '../places/RefreshableScrollView';
import { SkeletonCards } from '../places/SkeletonCards';
import { useCardStyles } from '../places/useCardStyles';
import { QueryState } from '../QueryState';
import { Text } from '../Text';
import { WeeklyIdeaCard } from './WeeklyIdeaCard';
import { WeeklySettings } from './WeeklySettings';

/** Returns a button for the first thing that the user lacks to get ideas, if there is one. */
function useSetupAction(): ButtonProps | undefined {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const { freeTimes, lat } = useCurrentUser();
  const friends = useFriendsQuery().data?.friends;
  const requirements = [
    { route: 'Friends', labelKey: 'weekly.addFriend', isMissing: friends?.length === 0 },
    { route: 'EditFreeTimes', labelKey: 'weekly.addFreeTimes', isMissing: freeTimes.length === 0 },
    { route: 'EditCity', labelKey: 'weekly.addHomeCity', isMissing: lat === null },
  ] as const;
  const missing = requirements.find(({ isMissing }) => isMissing);
  return (
    missing && { label: t(missing.labelKey), onPress: () => navigation.navigate(missing.route) }
  );
}

export function WeeklyTab() {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const query = useWeeklyIdeasQuery();
  const setupAction = useSetupAction();

  const renderIdeas = ({ ideas, nextIdeasAt }: WeeklyIdeaList) => {
    const nextIdeasNote = (
      <Text variant="caption" color="textMuted" align="center">
        {t('weekly.nextIdeas', { time: formatDateTime(nextIdeasAt) })}
      </Text>
    );
    if (ideas.length === 0) {
      return (
        <EmptyState
          icon="bulb-outline"
          tint="sage"
          title={t('weekly.emptyTitle')}
          message={t('weekly.emptyMessage')}
          action={setupAction}
        >
          {!setupAction && nextIdeasNote}
        </EmptyState>
      );
    }
    return (
      <View style={[cardStyles.list, styles.list]}>
        <Text role="heading" variant="title">
          {t('weekly.title')}
        </Text>
        <IconNote icon="lock-closed-outline">{t('weekly.privacy')}</IconNote>
        {ideas.map((idea) => (
          <WeeklyIdeaCard key={idea.id} idea={idea} />
        ))}
        {nextIdeasNote}
      </View>
    );
  };

  return (
    <RefreshableScrollView onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonCards cardCount={1} />}>
        {renderIdeas}
      </QueryState>
      <WeeklySettings />
    </RefreshableScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0, paddingTop: spacing.lg, paddingBottom: 0 },
}));
