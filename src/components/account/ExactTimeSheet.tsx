import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FreeTime } from '../../api/account';
import { createStyles } from '../../theme';
import {
  convertToClockTime,
  DAYS,
  formatClockTime,
  formatWeekday,
  MINUTES_PER_DAY,
} from '../../utils/freeTimes';
import { toggleItem } from '../../utils/toggleItem';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';

const STEP_MINUTES = 30;

interface ExactTimeSheetProps {
  visible: boolean;
  onClose: () => void;
  onAdd: (freeTimes: FreeTime[]) => void;
}

export function ExactTimeSheet({ visible, onClose, onAdd }: ExactTimeSheetProps) {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const [days, setDays] = useState<number[]>([]);
  const [startMinutes, setStartMinutes] = useState(20 * 60);
  const [durationMinutes, setDurationMinutes] = useState(3 * 60);
  const start = convertToClockTime(startMinutes);
  const end = convertToClockTime(startMinutes + durationMinutes);
  const endsNextDay = startMinutes + durationMinutes > MINUTES_PER_DAY;

  const addTimes = () => {
    onAdd(days.map((day) => ({ day, start, end })));
    setDays([]);
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('freeTimes.addExact')}
      footer={
        <Button label={t('common:actions.add')} disabled={days.length === 0} onPress={addTimes} />
      }
    >
      <View style={styles.days}>
        {DAYS.map((day) => (
          <Chip
            key={day}
            label={formatWeekday(day, 'short')}
            selected={days.includes(day)}
            onPress={() => setDays(toggleItem(days, day))}
            style={styles.day}
          />
        ))}
      </View>
      <SectionLabel>{t('freeTimes.from')}</SectionLabel>
      <Stepper
        label={t('freeTimes.startTime')}
        value={startMinutes}
        valueText={formatClockTime(start)}
        min={0}
        max={MINUTES_PER_DAY - STEP_MINUTES}
        step={STEP_MINUTES}
        onChange={setStartMinutes}
      />
      <SectionLabel>{t('freeTimes.until')}</SectionLabel>
      <Stepper
        label={t('freeTimes.endTime')}
        value={durationMinutes}
        valueText={
          endsNextDay
            ? t('freeTimes.nextDay', { time: formatClockTime(end) })
            : formatClockTime(end)
        }
        min={STEP_MINUTES}
        max={MINUTES_PER_DAY - STEP_MINUTES}
        step={STEP_MINUTES}
        onChange={setDurationMinutes}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // Four days on the first line and three on the second, at every width.
  day: { flexGrow: 1, minWidth: '21%' },
}));
