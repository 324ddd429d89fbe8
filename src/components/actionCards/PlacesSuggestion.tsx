import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Button } from '../Button';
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
  if (places.length === 0) {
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
      icon="location-outline"
      tint="sage"
      title={t('actionCards.places.title', { city })}
      subtitle={formatDateTime(startsAt, timeZone)}
    >
      {places.map(({ id, name, address }) => (
        <View key={id} style={styles.place}>
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            {address ? (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {address}
              </Text>
            ) : null}
          </View>
          <Button
            label={t('actionCards.places.action')}
            aria-label={t('actionCards.places.actionLabel', { name })}
            size="small"
            onPress={() => navigation.navigate('MakePlan', { chatId, placeId: id, startsAt })}
          />
        </View>
      ))}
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
}));
