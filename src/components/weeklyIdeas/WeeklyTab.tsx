import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WeeklyIdeaList } from '../../api/weeklyIdeas';
import { useWeeklyIdeasQuery } from '../../hooks/weeklyIdeas/useWeeklyIdeas';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { RefreshableScrollView } from '../places/RefreshableScrollView';
import { useCardStyles } from '../places/useCardStyles';
import { QueryState } from '../QueryState';
import { SkeletonRows } from '../Skeleton';
import { Text } from '../Text';
import { WeeklyIdeaCard } from './WeeklyIdeaCard';
import { WeeklySettings } from './WeeklySettings';

export function WeeklyTab() {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const query = useWeeklyIdeasQuery();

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
        >
          {nextIdeasNote}
        </EmptyState>
      );
    }
    return (
      <View style={[cardStyles.list, styles.list]}>
        <Text role="heading" variant="title">
          {t('weekly.title')}
        </Text>
        <View style={styles.privacy}>
          <Icon name="lock-closed-outline" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.privacyText}>
            {t('weekly.privacy')}
          </Text>
        </View>
        {ideas.map((idea) => (
          <WeeklyIdeaCard key={idea.id} idea={idea} />
        ))}
        {nextIdeasNote}
      </View>
    );
  };

  return (
    <RefreshableScrollView onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
        {renderIdeas}
      </QueryState>
      <WeeklySettings />
    </RefreshableScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0, paddingTop: spacing.lg, paddingBottom: 0 },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: -spacing.xs },
  privacyText: { flex: 1 },
}));
