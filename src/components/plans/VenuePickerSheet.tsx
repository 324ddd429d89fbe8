import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceSuggestions } from '../../hooks/places/usePlaceSuggestions';
import { useSearchArea } from '../../hooks/places/useSearchArea';
import { convertPlaceToVenue, MAX_PLACE_TEXT_LENGTH, type Venue } from '../../hooks/plans/planForm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { createStyles } from '../../theme';
import { getDeviceTimeZone } from '../../utils/dates';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { categoryAppearances } from '../places/categoryAppearances';
import { OpenStreetMapCredit } from '../places/OpenStreetMapCredit';
import { formatPlaceSummary } from '../places/placeText';
import { QueryState } from '../QueryState';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { SkeletonRows } from '../Skeleton';
import { TextField } from '../TextField';

const MAX_ROW_COUNT = 8;

interface VenuePickerSheetProps {
  visible: boolean;
  onClose: () => void;
  onSelect: (venue: Venue) => void;
}

export function VenuePickerSheet({ visible, onClose, onSelect }: VenuePickerSheetProps) {
  const { t } = useTranslation('plans');
  const selectVenue = (venue: Venue) => {
    onSelect(venue);
    onClose();
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={t('form.venueSheetTitle')} padded={false}>
      <VenueSearch onSelect={selectVenue} />
    </Sheet>
  );
}

function VenueSearch({ onSelect }: Pick<VenuePickerSheetProps, 'onSelect'>) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const [input, setInput] = useState('');
  const name = input.trim();
  const { area } = useSearchArea();
  const query = usePlaceSuggestions(area, { query: useDebouncedValue(name) || undefined });

  const selectTypedName = () => {
    if (!name) return;
    const timeZone = getDeviceTimeZone();
    onSelect({ placeId: null, showId: null, name, address: null, category: null, timeZone });
  };

  return (
    <View style={styles.container}>
      <TextField
        variant="search"
        label={t('form.venueSearch')}
        placeholder={t(area ? 'form.venueSearch' : 'form.venuePlaceholder')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={selectTypedName}
        maxLength={MAX_PLACE_TEXT_LENGTH}
        returnKeyType="done"
        containerStyle={styles.field}
      />
      {name ? (
        <ListRow
          leading={<IconTile icon="create-outline" size={40} />}
          title={t('form.useTypedVenue', { name })}
          onPress={selectTypedName}
        />
      ) : null}
      {area && (
        <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
          {({ suggestions }) =>
            suggestions.length > 0 && (
              <>
                <SectionLabel style={styles.label}>{t('tabs.picked')}</SectionLabel>
                {suggestions.slice(0, MAX_ROW_COUNT).map(({ place, distanceMeters }) => (
                  <ListRow
                    key={place.id}
                    leading={<IconTile {...categoryAppearances[place.category]} size={40} />}
                    title={place.name}
                    subtitle={formatPlaceSummary(place, distanceMeters)}
                    onPress={() => onSelect(convertPlaceToVenue(place))}
                  />
                ))}
                <OpenStreetMapCredit />
              </>
            )
          }
        </QueryState>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { minHeight: 240 },
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  label: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
