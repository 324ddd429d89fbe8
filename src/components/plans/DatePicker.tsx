import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { createStyles } from '../../theme';
import { PaperScope } from '../../theme/PaperScope';
import { getLocale, padNumber } from '../../utils/dates';
import { Sheet } from '../Sheet';

// expo-localization numbers the weekdays from Sunday = 1.
const MONDAY = 2;
/** The calendar fills its parent, which must be high enough for a month of six weeks. */
const CALENDAR_HEIGHT = 430;
const SHEET_FRAME_HEIGHT = 110;

registerTranslation(getLocale(), en);

/** Dates are YYYY-MM-DD. */
interface DatePickerProps {
  value: string;
  minDate: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The calendar works in the device's time zone, in which noon exists on every day. */
const parseLocalDate = (date: string) => new Date(`${date}T12:00:00`);

export function DatePicker({ value, minDate, onChange, onClose }: DatePickerProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const fitsWindow = useWindowDimensions().height >= CALENDAR_HEIGHT + SHEET_FRAME_HEIGHT;
  const selectDate = ({ date }: { date?: Date }) => {
    if (!date) return;
    const month = padNumber(date.getMonth() + 1);
    onChange(`${date.getFullYear()}-${month}-${padNumber(date.getDate())}`);
    onClose();
  };
  const calendar = (
    <View style={[styles.calendar, fitsWindow && styles.inFooter]}>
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
  // The calendar's year list should not be inside the sheet's ScrollView, so the calendar is the
  // footer unless the window is too low for it, as a phone's is in landscape.
  return (
    <Sheet
      visible
      onClose={onClose}
      caption={t('form.pickDate')}
      padded={false}
      footer={fitsWindow && calendar}
    >
      {!fitsWindow && calendar}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  calendar: { height: CALENDAR_HEIGHT },
  inFooter: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
}));
