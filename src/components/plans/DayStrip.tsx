import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyles } from '../../theme';
import { formatDate } from '../../utils/dates';
import { addDays } from '../../utils/wallTime';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DAY_COUNT = 7;

/** Dates are YYYY-MM-DD. */
interface DayStripProps {
  today: string;
  value: string;
  onChange: (date: string) => void;
}

/** The week from `today` as a radio group. It scrolls only if the days do not fit. */
export function DayStrip({ today, value, onChange }: DayStripProps) {
  const { t } = useTranslation(['plans', 'common']);
  const styles = useStyles();
  const dates = Array.from({ length: DAY_COUNT }, (_, dayOffset) => addDays(today, dayOffset));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('form.day')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {dates.map((date) => {
        const isSelected = date === value;
        const formatPart = (options: Intl.DateTimeFormatOptions) =>
          formatDate(date, { ...options, timeZone: 'UTC' });
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Text variant="micro" color={isSelected ? 'onInverse' : 'textMuted'}>
              {date === today ? t('common:dates.today') : formatPart({ weekday: 'short' })}
            </Text>
            <Text weight="semibold" color={isSelected ? 'onInverse' : 'text'}>
              {formatPart({ day: 'numeric' })}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.lg },
  day: {
    flexGrow: 1,
    minWidth: layout.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.inverse },
}));
