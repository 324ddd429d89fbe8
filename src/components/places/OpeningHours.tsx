import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '../../api/places';
import { useOpeningHours } from '../../hooks/places/useOpeningHours';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { buildOpeningRows } from './placeText';

/** Aligns the table with the title of the row above it. */
const TITLE_INSET = 52;

/** The coming week's hours, in the place's time zone. */
export function OpeningHours({ place }: { place: Place }) {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useStyles();
  const { data: days, isFetching, refetch } = useOpeningHours(place.id);

  if (days?.length === 0) return <ListRow icon="time-outline" title={t('places.hoursUnknown')} />;
  if (!days && !isFetching) {
    const retryButton = (
      <Button
        size="small"
        variant="secondary"
        label={t('common:actions.retry')}
        onPress={() => void refetch()}
      />
    );
    return <ListRow icon="time-outline" title={t('places.hoursFailed')} trailing={retryButton} />;
  }
  return (
    <>
      <ListRow icon="time-outline" title={t('places.hours')} />
      <View style={styles.table}>
        {days ? (
          buildOpeningRows(days, place.timeZone).map(({ label, hours }, index) => (
            <View accessible key={label} style={styles.row}>
              <Text variant="secondary" color={index === 0 ? 'text' : 'textMuted'}>
                {label}
              </Text>
              <Text
                variant="secondary"
                color={index === 0 ? 'text' : 'textMuted'}
                style={styles.hours}
              >
                {hours}
              </Text>
            </View>
          ))
        ) : (
          <Skeleton height={72} />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  table: { gap: spacing.sm, paddingStart: TITLE_INSET, paddingEnd: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  hours: { maxWidth: '100%', textAlign: 'right' },
}));
