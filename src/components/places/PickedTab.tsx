import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceCategory, PlaceSuggestion } from '../../api/places';
import { usePlaceSuggestions } from '../../hooks/places/usePlaceSuggestions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SearchArea } from '../../stores/searchAreaStore';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { QueryState } from '../QueryState';
import { categoryAppearances } from './categoryAppearances';
import { ChipScroller } from './ChipScroller';
import { OpenStreetMapCredit } from './OpenStreetMapCredit';
import { PlaceCard } from './PlaceCard';
import { RefreshableScrollView } from './RefreshableScrollView';
import { SearchAreaHeading } from './SearchArea';
import { SkeletonCards } from './SkeletonCards';
import { useCardStyles } from './useCardStyles';

export function PickedTab({ area }: { area: SearchArea }) {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useCardStyles();
  const navigation = useAppNavigation();
  const [selectedCategory, setSelectedCategory] = useState<PlaceCategory>();
  const categories = usePlaceSuggestions(area).data?.categories ?? [];
  // A filter does not carry over to a city that lacks its category.
  const category = categories.find((candidate) => candidate === selectedCategory);
  const query = usePlaceSuggestions(area, { category });

  const makePlan = ({ place, reason }: PlaceSuggestion) =>
    navigation.navigate('MakePlan', { placeId: place.id, startsAt: reason.freeAt ?? undefined });

  const renderSuggestions = (suggestions: PlaceSuggestion[]) =>
    suggestions.length === 0 ? (
      <EmptyState
        icon="compass-outline"
        tint="sky"
        title={t('places.emptyTitle')}
        message={t('places.emptyMessage')}
        action={{ label: t('makePlan'), onPress: () => navigation.navigate('MakePlan') }}
      >
        <Button
          variant="ghost"
          label={t('common:actions.retry')}
          loading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      </EmptyState>
    ) : (
      <View style={styles.list}>
        {suggestions.map((suggestion) => (
          <PlaceCard
            key={suggestion.place.id}
            suggestion={suggestion}
            onMakePlan={() => makePlan(suggestion)}
          />
        ))}
        <OpenStreetMapCredit />
      </View>
    );

  return (
    <RefreshableScrollView onRefresh={query.refetch}>
      <SearchAreaHeading title={t(area.isUserLocation ? 'places.nearYou' : 'places.aroundTown')} />
      {categories.length > 1 && (
        <ChipScroller label={t('places.filter')}>
          <Chip
            role="radio"
            label={t('places.all')}
            selected={category === undefined}
            onPress={() => setSelectedCategory(undefined)}
          />
          {categories.map((option) => (
            <Chip
              key={option}
              role="radio"
              icon={categoryAppearances[option].icon}
              label={t(`categories.${option}.many`)}
              selected={option === category}
              onPress={() => setSelectedCategory(option)}
            />
          ))}
        </ChipScroller>
      )}
      <QueryState query={query} skeleton={<SkeletonCards />}>
        {(data) => renderSuggestions(data.suggestions)}
      </QueryState>
    </RefreshableScrollView>
  );
}
