import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Show } from '../../api/places';
import { useShows } from '../../hooks/places/useShows';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SearchArea } from '../../stores/searchAreaStore';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { RefreshableScrollView } from './RefreshableScrollView';
import { SearchAreaHeading } from './SearchArea';
import { ShowCard } from './ShowCard';
import { SkeletonCards } from './SkeletonCards';
import { useCardStyles } from './useCardStyles';

export function ShowsTab({ area }: { area: SearchArea }) {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useCardStyles();
  const navigation = useAppNavigation();
  const query = useShows(area);

  const renderShows = (shows: Show[]) =>
    shows.length === 0 ? (
      <EmptyState
        icon="ticket-outline"
        tint="lilac"
        title={t('shows.emptyTitle')}
        message={t('shows.emptyMessage')}
        action={{
          label: t('common:actions.retry'),
          variant: 'secondary',
          loading: query.isFetching,
          onPress: () => void query.refetch(),
        }}
      />
    ) : (
      <View style={styles.list}>
        {shows.map((show) => (
          <ShowCard
            key={show.id}
            show={show}
            onMakePlan={() => navigation.navigate('MakePlan', { showId: show.id })}
          />
        ))}
        {query.hasNextPage && (
          <Button
            variant="secondary"
            label={t(query.isFetchNextPageError ? 'common:actions.retry' : 'shows.more')}
            loading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </View>
    );

  return (
    <RefreshableScrollView onRefresh={query.refetch}>
      <SearchAreaHeading title={t('shows.title')} />
      <QueryState query={query} skeleton={<SkeletonCards />}>
        {renderShows}
      </QueryState>
    </RefreshableScrollView>
  );
}
