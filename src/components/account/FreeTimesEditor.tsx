import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FreeTime } from '../../api/account';
import { playHaptic } from '../../services/haptics';
import { createStyles } from '../../theme';
import {
  addFreeTime,
  DAYS,
  formatClockHour,
  formatClockTime,
  formatWeekday,
  isPeriod,
  isSameFreeTime,
  PERIODS,
  removeFreeTime,
} from '../../utils/freeTimes';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ExactTimeSheet } from './ExactTimeSheet';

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

function PeriodGrid({ value, onChange }: FreeTimesEditorProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.dayName} />
        {PERIODS.map(({ name, start, end }) => (
          <View key={name} style={styles.periodName}>
            <Text variant="caption" weight="medium" numberOfLines={1} adjustsFontSizeToFit>
              {t(`freeTimes.periods.${name}`)}
            </Text>
            <Text variant="micro" color="textMuted" align="center">
              {t('freeTimes.hourRange', {
                start: formatClockHour(start),
                end: formatClockHour(end),
              })}
            </Text>
          </View>
        ))}
      </View>
      {DAYS.map((day) => (
        <View key={day} style={styles.row}>
          <Text
            aria-hidden
            variant="label"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.dayName}
          >
            {formatWeekday(day, 'short')}
          </Text>
          {PERIODS.map(({ name, start, end }) => {
            const freeTime = { day, start, end };
            const isFree = value.some((item) => isSameFreeTime(item, freeTime));
            return (
              <Touchable
                key={name}
                role="checkbox"
                aria-checked={isFree}
                aria-label={t('freeTimes.cell', {
                  day: formatWeekday(day, 'long'),
                  period: t(`freeTimes.periods.${name}`),
                })}
                onPress={() => {
                  playHaptic('selection');
                  onChange((isFree ? removeFreeTime : addFreeTime)(value, freeTime));
                }}
                style={[styles.cell, isFree && styles.freeCell]}
              >
                {isFree && <Icon name="checkmark" size={20} color="onTint" />}
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing, tints }) => ({
  editor: { gap: spacing.sm },
  grid: { gap: spacing.xs, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dayName: { width: 40 },
  periodName: { flex: 1, alignItems: 'center', alignSelf: 'flex-start', paddingBottom: spacing.xs },
  cell: {
    flex: 1,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
  freeCell: { backgroundColor: tints.sage },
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
