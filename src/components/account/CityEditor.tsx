import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrentUser } from '../../api/account';
import { useDeviceLocation } from '../../hooks/places/useDeviceLocation';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { CityPickerSheet } from '../places/CityPickerSheet';
import { Text } from '../Text';

export type HomeLocation = Pick<CurrentUser, 'homeCity' | 'lat' | 'lng'>;

interface CityEditorProps {
  value: HomeLocation;
  onChange: (location: HomeLocation) => void;
}

export function CityEditor({ value, onChange }: CityEditorProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { requestLocation, isLocating, isDenied, hasFailed } = useDeviceLocation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectDeviceLocation = async () => {
    const location = await requestLocation();
    if (location) onChange({ homeCity: location.cityName, lat: location.lat, lng: location.lng });
  };

  return (
    <View style={styles.editor}>
      {value.homeCity !== null && (
        <Card tone="soft" style={styles.city}>
          <View style={styles.cityTexts}>
            <Text variant="heading">{value.homeCity}</Text>
            <Text variant="caption" color="textMuted">
              {t('city.current')}
            </Text>
          </View>
          <IconButton
            icon="close"
            iconSize={20}
            label={t('city.forget')}
            onPress={() => onChange({ homeCity: null, lat: null, lng: null })}
          />
        </Card>
      )}
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('city.useLocation')}
        loading={isLocating}
        onPress={selectDeviceLocation}
      />
      {(isDenied || hasFailed) && (
        <Text role="alert" variant="caption" color="textMuted" align="center">
          {t('city.denied')}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="search-outline"
        label={t('city.type')}
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ name, lat, lng }) => {
          setIsPickerOpen(false);
          onChange({ homeCity: name, lat, lng });
        }}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  editor: { gap: spacing.md },
  city: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  cityTexts: { flex: 1 },
}));
