import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';

import { PaperScope } from '../../theme/PaperScope';
import { getLocale } from '../../utils/dates';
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
  const { t } = useTranslation(['plans', 'common']);
  return (
    <PaperScope>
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
    </PaperScope>
  );
}

export function TimePicker(props: PickerProps) {
  const { t } = useTranslation('plans');
  return <TimePickerSheet title={t('form.pickTime')} {...props} />;
}
