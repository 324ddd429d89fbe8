import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTypedVenue, MAX_PLACE_TEXT_LENGTH, type Venue } from '../../hooks/plans/planForm';
import type { PlanForm } from '../../hooks/plans/usePlanForm';
import { createStyles, type Appearance } from '../../theme';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { categoryAppearances } from '../places/categoryAppearances';
import { TextField } from '../TextField';
import { FieldError } from './FieldError';
import { VenuePickerSheet } from './VenuePickerSheet';

function getVenueAppearance(venue: Venue | null): Appearance {
  if (venue?.category) return categoryAppearances[venue.category];
  return venue?.showId
    ? { icon: 'ticket-outline', tint: 'lilac' }
    : { icon: 'location-outline', tint: 'sky' };
}

export function VenueField({ form }: { form: PlanForm }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const [isPicking, setIsPicking] = useState(false);
  const { venue } = form.values;
  const isTyped = venue !== null && isTypedVenue(venue);
  const subtitle = venue ? venue.address : t('form.chooseVenueHint');
  return (
    <View style={styles.container}>
      <Card
        aria-label={venue ? t('form.changeVenue', { name: venue.name }) : t('form.chooseVenue')}
        onPress={() => setIsPicking(true)}
      >
        <CardHeading
          size="large"
          leading={<IconTile {...getVenueAppearance(venue)} />}
          title={venue?.name ?? t('form.chooseVenue')}
          subtitle={isTyped ? null : subtitle}
          trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        />
      </Card>
      <FieldError code={form.errors.venue} />
      {isTyped && (
        <TextField
          label={t('form.address')}
          hint={t('form.addressHint')}
          value={venue.address ?? ''}
          onChangeText={(address) => form.updateValues({ venue: { ...venue, address } })}
          maxLength={MAX_PLACE_TEXT_LENGTH}
          autoComplete="street-address"
        />
      )}
      <VenuePickerSheet
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        onSelect={(selectedVenue) => form.updateValues({ venue: selectedVenue })}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
