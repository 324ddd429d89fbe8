import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { createStyles } from '../../theme';
import { PaperScope } from '../../theme/PaperScope';
import { getLocale } from '../../utils/dates';
import { Sheet } from '../Sheet';
import { TimePicker as TimePickerSheet } from '../TimePicker';

// expo-localization numbers the weekdays from Sunday = 1.
const MONDAY = 2;

registerTranslation(getLocale(), en);

interface PickerProps {
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

const padNumber = (value: number) => String(value).padStart(2, '0');

/** The calendar works in the device's time zone, in which noon exists on every day. */
const parseLocalDate = (date: string) => new Date(`${date}T12:00:00`);

export function DatePicker({
  value,
  minDate,
  onChange,
  onClose,
}: PickerProps & { minDate: string }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const selectDate = ({ date }: { date?: Date }) => {
    if (!date) return;
    const month = padNumber(date.getMonth() + 1);
    onChange(`${date.getFullYear()}-${month}-${padNumber(date.getDate())}`);
    onClose();
  };
  const calendar = (
    <View style={styles.calendar}>
      <PaperScope>
        <Calendar
          mode="single"
          locale={getLocale()}
          date={parseLocalDate(value)}
          validRange={{ startDate: parseLocalDate(minDate) }}
          startWeekOnMonday={getCalendars()[0].firstWeekday === MONDAY}
          onChange={selectDate}
        />
      </PaperScope>
    </View>
  );
  // The footer is outside the sheet's ScrollView, which must not contain the calendar's year list.
  return (
    <Sheet
      visible
      onClose={onClose}
      caption={t('form.pickDate')}
      padded={false}
      footer={calendar}
    />
  );
}

export function TimePicker(props: PickerProps) {
  const { t } = useTranslation('plans');
  return <TimePickerSheet title={t('form.pickTime')} {...props} />;
}

// The calendar fills its parent, which must be high enough for a month of six weeks.
const useStyles = createStyles(({ spacing }) => ({
  calendar: { height: 430, marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
}));
