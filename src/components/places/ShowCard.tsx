import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Show } from '../../api/places';
import { openExternalUrl } from '../../services/externalLinks';
import { tintNames } from '../../theme';
import { formatDate } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { formatPlanTime } from '../plans/planText';
import { DateTile } from './DateTile';
import { IconNote } from './IconNote';
import { useCardStyles } from './useCardStyles';

export function ShowCard({ show, onMakePlan }: { show: Show; onMakePlan: () => void }) {
  const { t } = useTranslation('plans');
  const styles = useCardStyles();
  const { startsAt, timeZone, url } = show;
  const date = formatDate(startsAt, { weekday: 'short', day: 'numeric', month: 'short', timeZone });
  const tint = tintNames[new Date(startsAt).getUTCDate() % tintNames.length] ?? 'amber';
  return (
    <Card role="group" aria-label={show.title} style={styles.card}>
      <CardHeading
        size="large"
        leading={<DateTile instant={startsAt} timeZone={timeZone} tint={tint} />}
        title={show.title}
        numberOfLines={4}
        subtitle={show.isAllDay ? t('shows.allDay', { date }) : formatPlanTime(show)}
      />
      <IconNote icon="location-outline" variant="secondary" color="text">
        {show.venue ?? show.city}
      </IconNote>
      <View style={styles.actions}>
        <Button size="small" label={t('makePlan')} onPress={onMakePlan} />
        {url ? (
          <Button
            role="link"
            size="small"
            variant="secondary"
            icon="open-outline"
            label={t('details')}
            onPress={() => openExternalUrl(url)}
          />
        ) : null}
      </View>
    </Card>
  );
}
