import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FreeTime } from '../../api/account';
import { playHaptic } from '../../services/haptics';
import { createStyles } from '../../theme';
import {
  addFreeTime,
  DAYS,
  formatClockHour,
  formatWeekday,
  isSameFreeTime,
  PERIODS,
  removeFreeTime,
} from '../../utils/freeTimes';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PeriodGridProps {
  value: FreeTime[];
  onChange: (freeTimes: FreeTime[]) => void;
}

/** A checkbox for the morning, afternoon and evening of each day. */
export function PeriodGrid({ value, onChange }: PeriodGridProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      <DayNames />
      <View style={styles.periods}>
        <PeriodNames />
        {DAYS.map((day) => (
          <View key={day} style={styles.row}>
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
    </View>
  );
}

/** A column of its own, so that it is as wide as the longest name at any font scale. */
function DayNames() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dayNames}>
      {DAYS.map((day) => (
        <View key={day} style={styles.dayName}>
          <Text variant="label">{formatWeekday(day, 'short')}</Text>
        </View>
      ))}
    </View>
  );
}

function PeriodNames() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {PERIODS.map(({ name, start, end }) => (
        <View key={name} style={styles.periodName}>
          <Text variant="caption" weight="medium" numberOfLines={1} adjustsFontSizeToFit>
            {t(`freeTimes.periods.${name}`)}
          </Text>
          <Text variant="micro" color="textMuted" align="center">
            {t('freeTimes.hourRange', { start: formatClockHour(start), end: formatClockHour(end) })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing, tints }) => ({
  grid: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginBottom: spacing.xs },
  dayNames: { gap: spacing.xs },
  dayName: { height: layout.touchTarget, justifyContent: 'center' },
  periods: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  periodName: { flex: 1, alignItems: 'center', paddingBottom: spacing.xs },
  cell: {
    flex: 1,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
  freeCell: { backgroundColor: tints.sage },
}));
