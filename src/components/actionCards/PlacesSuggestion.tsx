import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button } from '../Button';
import { categoryAppearances } from '../places/categoryAppearances';
import { OpenStreetMapCredit } from '../places/OpenStreetMapCredit';
import { formatPlaceSummary } from '../places/placeText';
import { Text } from '../Text';
import { SuggestionCard } from './SuggestionCard';

interface PlacesSuggestionProps {
  chatId: string;
  proposal: Schemas['PlacesProposal'];
}

export function PlacesSuggestion({ chatId, proposal }: PlacesSuggestionProps) {
  const { city, places, startsAt, timeZone } = proposal;
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [firstPlace] = places;
  if (!firstPlace) {
    return (
      <SuggestionCard
        icon="location-outline"
        tint="sage"
        title={t('actionCards.places.emptyTitle')}
        subtitle={t('actionCards.places.emptyMessage')}
        action={
          <Button
            label={t('actionCards.places.browse')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('Plans')}
          />
        }
      />
    );
  }
  return (
    <SuggestionCard
      {...categoryAppearances[firstPlace.category]}
      title={t('actionCards.places.title', { city })}
      subtitle={formatDateTime(startsAt, timeZone)}
    >
      {places.map((place) => (
        <View key={place.id} style={styles.place}>
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {place.name}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {[formatPlaceSummary(place), place.address].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Button
            label={t('actionCards.places.action')}
            aria-label={t('actionCards.places.actionLabel', { name: place.name })}
            size="small"
            onPress={() => navigation.navigate('MakePlan', { chatId, placeId: place.id, startsAt })}
          />
        </View>
      ))}
      <View style={styles.credit}>
        <OpenStreetMapCredit />
      </View>
    </SuggestionCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1 },
  credit: { marginVertical: -spacing.md },
}));
