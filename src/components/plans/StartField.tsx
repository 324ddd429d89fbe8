import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanForm } from '../../hooks/plans/usePlanForm';
import { showToast } from '../../stores/toastStore';
import { createStyles } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import {
  convertToInstant,
  convertToWallTime,
  parseAsUtc,
  type WallTime,
} from '../../utils/wallTime';
import { Button } from '../Button';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { TimePicker } from '../TimePicker';
import { DayStrip } from './DayStrip';
import { FieldError } from './FieldError';
import { isInOtherTimeZone } from './planText';

// The picker library is large, and many plans need only the day strip.
const loadDatePicker = () => import('./DatePicker');
const DatePicker = lazy(async () => ({ default: (await loadDatePicker()).DatePicker }));

export function StartField({ form }: { form: PlanForm }) {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useStyles();
  const [openPicker, setOpenPicker] = useState<keyof WallTime | null>(null);
  const [openedAt] = useState(Date.now);
  const { timeZone } = form;
  const { start } = form.values;
  const today = convertToWallTime(openedAt, timeZone).date;
  const startsAt = convertToInstant(start, timeZone).toISOString();
  const dateText = formatDate(parseAsUtc(start), {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const timeText = formatTime(parseAsUtc(start), 'UTC');

  const setDate = (date: string) => form.updateValues({ start: { ...start, date } });
  const setTime = (time: string) => form.updateValues({ start: { ...start, time } });
  const closePicker = () => setOpenPicker(null);
  // If `lazy` made the first attempt, a failed download would replace the form with an error.
  const openDatePicker = () =>
    loadDatePicker().then(
      () => setOpenPicker('date'),
      () => showToast(t('common:errors.network')),
    );

  return (
    <View>
      <SectionLabel inset>{t('form.when')}</SectionLabel>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={dateText}
          aria-label={t('form.changeDate', { date: dateText })}
          onPress={openDatePicker}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="time-outline"
          label={timeText}
          aria-label={t('form.changeTime', { time: timeText })}
          onPress={() => setOpenPicker('time')}
          style={styles.button}
        />
      </View>
      <DayStrip today={today} value={start.date} onChange={setDate} />
      <View style={styles.notes}>
        <FieldError code={form.errors.start} />
        {isInOtherTimeZone({ startsAt, timeZone }) && (
          <Text variant="caption" color="textMuted">
            {t('form.otherTimeZone', { timeZone: timeZone.replaceAll('_', ' ') })}
          </Text>
        )}
      </View>
      <Suspense>
        {openPicker === 'date' && (
          <DatePicker value={start.date} minDate={today} onChange={setDate} onClose={closePicker} />
        )}
      </Suspense>
      {openPicker === 'time' && (
        <TimePicker
          title={t('form.pickTime')}
          value={start.time}
          onChange={setTime}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  button: { flexGrow: 1 },
  notes: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
