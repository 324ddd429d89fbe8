import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { City } from '../../api/places';
import { useCitySearch } from '../../hooks/places/useCitySearch';
import { createStyles } from '../../theme';
import { ListRow } from '../ListRow';
import { QueryState } from '../QueryState';
import { SkeletonRows } from '../Skeleton';
import { Text } from '../Text';
import { TextField } from '../TextField';

const MAX_QUERY_LENGTH = 100;

interface CitySearchProps {
  onSelect: (city: City) => void;
}

/** A city field with its matches, for containers without horizontal padding. */
export function CitySearch({ onSelect }: CitySearchProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const [input, setInput] = useState('');
  const { query, isActive, resolveCity } = useCitySearch(input);

  const submitInput = async () => {
    const city = await resolveCity();
    if (city) onSelect(city);
  };

  const renderCities = (cities: City[]) => (
    <>
      {cities.map((city) => (
        <ListRow
          key={city.id}
          icon="location-outline"
          title={city.name}
          subtitle={[city.region, city.country].filter(Boolean).join(', ')}
          onPress={() => onSelect(city)}
        />
      ))}
      <Text
        variant={cities.length > 0 ? 'micro' : 'secondary'}
        color="textMuted"
        style={styles.note}
      >
        {t(cities.length > 0 ? 'city.credit' : 'city.noMatch')}
      </Text>
    </>
  );

  return (
    <View>
      <TextField
        label={t('city.label')}
        placeholder={t('city.placeholder')}
        icon="search-outline"
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => void submitInput()}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.field}
      />
      {isActive && (
        <QueryState query={query} skeleton={<SkeletonRows rowCount={2} />}>
          {renderCities}
        </QueryState>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
