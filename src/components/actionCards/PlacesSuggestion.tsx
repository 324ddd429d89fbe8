import type { PropsWithChildren } from 'react';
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
import { SuggestionCard } from './SuggestionCard';
import { SuggestionRow } from './SuggestionRow';

interface PlacesSuggestionProps extends PropsWithChildren {
  chatId: string;
  proposal: Schemas['PlacesProposal'];
}

/** `children` go below the places. */
export function PlacesSuggestion({ chatId, proposal, children }: PlacesSuggestionProps) {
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
        subtitle={
          city ? t('actionCards.places.noneOpen', { city }) : t('actionCards.places.noCity')
        }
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
        <SuggestionRow
          key={place.id}
          title={place.name}
          subtitle={[formatPlaceSummary(place), place.address].filter(Boolean).join(' · ')}
          action={{
            label: t('actionCards.places.makePlan'),
            'aria-label': t('actionCards.places.makePlanLabel', { name: place.name }),
            onPress: () => navigation.navigate('MakePlan', { chatId, placeId: place.id, startsAt }),
          }}
        />
      ))}
      {children}
      <View style={styles.credit}>
        <OpenStreetMapCredit />
      </View>
    </SuggestionCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({ credit: { marginVertical: -spacing.sm } }));
