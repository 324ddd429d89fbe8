import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FreeTime } from '../../api/account';
import { createStyles } from '../../theme';
import {
  addFreeTime,
  formatClockTime,
  formatWeekday,
  isPeriod,
  removeFreeTime,
} from '../../utils/freeTimes';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { ExactTimeSheet } from './ExactTimeSheet';
import { PeriodGrid } from './PeriodGrid';

interface FreeTimesEditorProps {
  value: FreeTime[];
  onChange: (freeTimes: FreeTime[]) => void;
}

/** A grid of days and periods, followed by the free times that match no period. */
export function FreeTimesEditor({ value, onChange }: FreeTimesEditorProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exactTimes = value.filter((freeTime) => !isPeriod(freeTime));
  return (
    <View style={styles.editor}>
      <PeriodGrid value={value} onChange={onChange} />
      {exactTimes.length > 0 && <SectionLabel>{t('freeTimes.exactTimes')}</SectionLabel>}
      {exactTimes.map((freeTime) => {
        const day = formatWeekday(freeTime.day, 'long');
        const range = t('freeTimes.range', {
          start: formatClockTime(freeTime.start),
          end: formatClockTime(freeTime.end),
        });
        return (
          <View key={`${day} ${range}`} style={styles.exactTime}>
            <View style={styles.exactTimeTexts}>
              <Text variant="label">{day}</Text>
              <Text variant="caption" color="textMuted">
                {range}
              </Text>
            </View>
            <IconButton
              icon="close"
              iconSize={18}
              label={t('freeTimes.remove', { day, range })}
              onPress={() => onChange(removeFreeTime(value, freeTime))}
            />
          </View>
        );
      })}
      <Button
        variant="ghost"
        icon="add"
        label={t('freeTimes.addExact')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ExactTimeSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdd={(freeTimes) => onChange(freeTimes.reduce(addFreeTime, value))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  editor: { gap: spacing.sm },
  exactTime: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  exactTimeTexts: { flex: 1 },
}));
