import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { City } from '../../api/places';
import type { DeviceLocation } from '../../hooks/places/useDeviceLocation';
import { useSearchArea } from '../../hooks/places/useSearchArea';
import type { SearchArea } from '../../stores/searchAreaStore';
import { createStyles } from '../../theme';
import { Chip } from '../Chip';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { CityPickerSheet } from './CityPickerSheet';
import { CitySearch } from './CitySearch';
import { LocateButton } from './LocateButton';
import { SkeletonCards } from './SkeletonCards';

function useAreaSelection() {
  const { selectArea, ...state } = useSearchArea();
  return {
    ...state,
    selectCity: ({ lat, lng, name }: City) =>
      selectArea({ lat, lng, cityName: name, isUserLocation: false }),
    selectLocation: (location: DeviceLocation) => selectArea({ ...location, isUserLocation: true }),
  };
}

/** Renders `children` with the search area, or asks for one. */
export function SearchAreaGate({ children }: { children: (area: SearchArea) => ReactNode }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { area, isResolving, selectCity, selectLocation } = useAreaSelection();
  if (area) return children(area);
  if (isResolving) return <SkeletonCards />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.prompt}>
      <View style={styles.introduction}>
        <IconTile icon="location-outline" tint="sky" />
        <View style={styles.fill}>
          <Text role="heading" variant="heading">
            {t('city.promptTitle')}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t('city.promptMessage')}
          </Text>
        </View>
      </View>
      <CitySearch onSelect={selectCity} />
      <LocateButton onLocate={selectLocation} />
    </ScrollView>
  );
}

/** A tab's title with the chip that changes the search area. */
export function SearchAreaHeading({ title }: { title: string }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { area, selectCity, selectLocation } = useAreaSelection();
  const [isPicking, setIsPicking] = useState(false);
  const areaName = area?.cityName ?? t('city.here');
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Chip
        icon="location-outline"
        trailingIcon="chevron-down"
        label={areaName}
        aria-label={t('city.change', { name: areaName })}
        onPress={() => setIsPicking(true)}
      />
      <CityPickerSheet
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        onSelect={selectCity}
      >
        <LocateButton
          onLocate={(location) => {
            selectLocation(location);
            setIsPicking(false);
          }}
        />
      </CityPickerSheet>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1, gap: 2 },
  prompt: { paddingVertical: spacing.sm },
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
