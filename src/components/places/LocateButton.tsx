import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeviceLocation, type DeviceLocation } from '../../hooks/places/useDeviceLocation';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';

interface LocateButtonProps {
  onLocate: (location: DeviceLocation) => void;
}

export function LocateButton({ onLocate }: LocateButtonProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { requestLocation, isLocating, isDenied, hasFailed } = useDeviceLocation();

  const locateDevice = async () => {
    const location = await requestLocation();
    if (location) onLocate(location);
  };

  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="navigate-outline"
        label={t('city.useLocation')}
        loading={isLocating}
        onPress={() => void locateDevice()}
      />
      {(isDenied || hasFailed) && (
        <Text role="alert" variant="caption" color="textMuted" align="center">
          {t(isDenied ? 'city.locationDenied' : 'city.locationFailed')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
