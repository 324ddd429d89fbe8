import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceSuggestion } from '../../api/places';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { categoryAppearances } from './categoryAppearances';
import { PlaceDetailsSheet } from './PlaceDetailsSheet';
import { formatPlaceSummary, formatReason } from './placeText';
import { useCardStyles } from './useCardStyles';

interface PlaceCardProps {
  suggestion: PlaceSuggestion;
  onMakePlan: () => void;
}

export function PlaceCard({ suggestion, onMakePlan }: PlaceCardProps) {
  const { t } = useTranslation('plans');
  const styles = useCardStyles();
  const [isShowingDetails, setIsShowingDetails] = useState(false);
  const { place, distanceMeters, reason } = suggestion;
  return (
    <Card role="group" aria-label={place.name} style={styles.card}>
      <CardHeading
        size="large"
        leading={<IconTile {...categoryAppearances[place.category]} />}
        title={place.name}
        subtitle={formatPlaceSummary(place, distanceMeters)}
      />
      <Text variant="secondary">{formatReason(reason, place.timeZone)}</Text>
      <View style={styles.actions}>
        <Button size="small" label={t('makePlan')} onPress={onMakePlan} />
        <Button
          size="small"
          variant="secondary"
          label={t('details')}
          onPress={() => setIsShowingDetails(true)}
        />
      </View>
      <PlaceDetailsSheet
        place={place}
        visible={isShowingDetails}
        onClose={() => setIsShowingDetails(false)}
        onMakePlan={onMakePlan}
      />
    </Card>
  );
}
