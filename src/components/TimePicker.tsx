import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { playHaptic } from '../services/haptics';
import { createStyles } from '../theme';
import { formatTime, padNumber } from '../utils/dates';
import { Button } from './Button';
import { SectionLabel } from './SectionLabel';
import { Sheet } from './Sheet';
import { Tabs } from './Tabs';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MINUTE_STEP = 5;
const COLUMN_COUNT = 6;

const buildRange = (length: number, start: number, step = 1) =>
  Array.from({ length }, (_, index) => start + index * step);

interface TimePickerProps {
  title: string;
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** A sheet with a grid of hours and one of minutes, open for as long as it is mounted. */
export function TimePicker({ title, value, onChange, onClose }: TimePickerProps) {
  const { t } = useTranslation();
  const [hour, setHour] = useState(Number(value.slice(0, 2)));
  const [minute, setMinute] = useState(Number(value.slice(3, 5)));
  const uses24HourClock = getCalendars()[0].uses24hourClock ?? false;
  const isAfternoon = hour >= 12;

  const confirmTime = () => {
    onChange(`${padNumber(hour)}:${padNumber(minute)}`);
    onClose();
  };

  return (
    <Sheet
      visible
      onClose={onClose}
      caption={title}
      title={formatTime(new Date(Date.UTC(2000, 0, 1, hour, minute)), 'UTC')}
      footer={<Button label={t('actions.done')} onPress={confirmTime} />}
    >
      {!uses24HourClock && (
        <Tabs
          tabs={[
            { key: 'am', label: t('timePicker.am') },
            { key: 'pm', label: t('timePicker.pm') },
          ]}
          value={isAfternoon ? 'pm' : 'am'}
          onChange={(period) => setHour((hour % 12) + (period === 'pm' ? 12 : 0))}
        />
      )}
      <NumberGrid
        label={t('timePicker.hour')}
        values={uses24HourClock ? buildRange(24, 0) : buildRange(12, isAfternoon ? 12 : 0)}
        value={hour}
        formatValue={(item) => String(uses24HourClock ? item : item % 12 || 12)}
        onChange={setHour}
      />
      <NumberGrid
        label={t('timePicker.minute')}
        values={buildRange(60 / MINUTE_STEP, 0, MINUTE_STEP)}
        value={minute}
        formatValue={padNumber}
        onChange={setMinute}
      />
    </Sheet>
  );
}

interface NumberGridProps {
  label: string;
  values: number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

function NumberGrid({ label, values, value, formatValue, onChange }: NumberGridProps) {
  const styles = useStyles();
  const selectValue = (item: number) => {
    playHaptic('selection');
    onChange(item);
  };
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((item) => (
          <Touchable
            key={item}
            role="radio"
            aria-label={`${label} ${formatValue(item)}`}
            aria-checked={item === value}
            onPress={() => selectValue(item)}
            style={[styles.cell, item === value && styles.selected]}
          >
            <Text color={item === value ? 'onInverse' : 'text'}>{formatValue(item)}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  section: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    // Rounded down, so that the last column cannot wrap.
    flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.inverse },
}));
