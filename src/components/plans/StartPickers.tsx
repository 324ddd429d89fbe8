import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';

import { getLocale } from '../../utils/dates';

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
  const { t } = useTranslation(['plans', 'common']);
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={getLocale()}
      label={t('form.pickDate')}
      saveLabel={t('common:actions.done')}
      date={parseLocalDate(value)}
      validRange={{ startDate: parseLocalDate(minDate) }}
      startWeekOnMonday={getCalendars()[0].firstWeekday === MONDAY}
      presentationStyle="pageSheet"
      closeIcon="close"
      editIcon="create-outline"
      calendarIcon="calendar-outline"
      onDismiss={onClose}
      onConfirm={({ date }) => {
        if (date) {
          const month = padNumber(date.getMonth() + 1);
          onChange(`${date.getFullYear()}-${month}-${padNumber(date.getDate())}`);
        }
        onClose();
      }}
    />
  );
}

export function TimePicker({ value, onChange, onClose }: PickerProps) {
  const { t } = useTranslation(['plans', 'common']);
  const [hours, minutes] = value.split(':').map(Number);
  return (
    <TimePickerModal
      visible
      locale={getLocale()}
      label={t('form.pickTime')}
      cancelLabel={t('common:actions.cancel')}
      confirmLabel={t('common:actions.done')}
      hours={hours}
      minutes={minutes}
      use24HourClock={getCalendars()[0].uses24hourClock ?? undefined}
      keyboardIcon="keypad-outline"
      clockIcon="time-outline"
      onDismiss={onClose}
      onConfirm={(time) => {
        onChange(`${padNumber(time.hours % 24)}:${padNumber(time.minutes)}`);
        onClose();
      }}
    />
  );
}
