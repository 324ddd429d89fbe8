import Slider from '@react-native-community/slider';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { useSubmitBeforeDeadline } from '../../../hooks/games/useSubmitBeforeDeadline';
import { playHaptic } from '../../../services/haptics';
import { createStyles, useTheme } from '../../../theme';
import { Button } from '../../Button';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { RoundScreen } from '../round/RoundScreen';
import { PokerChip } from './PokerChip';

const SIDES = [
  { isCorrect: true, labelKey: 'betOnMe.right', icon: 'thumbs-up' },
  { isCorrect: false, labelKey: 'betOnMe.wrong', icon: 'thumbs-down' },
] as const;

interface BettingTableProps extends PropsWithChildren {
  chipCount: number;
  increment: number;
}

/** The screen of a player who has yet to bet. `children` introduces the performer. */
export function BettingTable({ chipCount, increment, children }: BettingTableProps) {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const styles = useStyles();
  const { canAct, pendingAction, submitAction } = useGameSession();
  const [wager, setWager] = useState(increment);
  const [predictsCorrect, setPredictsCorrect] = useState<boolean | null>(null);
  const bet = predictsCorrect === null ? null : { wager, predictsCorrect };
  const halfWager = Math.max(1, Math.floor(chipCount / increment / 2)) * increment;
  const presets = [...new Set([increment, halfWager, chipCount])];
  useSubmitBeforeDeadline(bet);

  const changeWager = (value: number) => {
    playHaptic('selection');
    setWager(value);
  };

  return (
    <RoundScreen
      controls={
        <Button
          label={t('betOnMe.place')}
          disabled={!canAct || !bet}
          loading={!!pendingAction}
          onPress={() => bet && submitAction(bet)}
        />
      }
    >
      {children}
      <View role="radiogroup" style={styles.row}>
        {SIDES.map(({ isCorrect, labelKey, icon }) => {
          const isSelected = predictsCorrect === isCorrect;
          const color = isSelected ? 'onInverse' : 'text';
          return (
            <Touchable
              key={labelKey}
              role="radio"
              aria-label={t(labelKey)}
              aria-checked={isSelected}
              onPress={() => setPredictsCorrect(isCorrect)}
              style={[styles.side, isSelected && styles.selectedSide]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="label" color={color} align="center">
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.felt}>
        <View style={styles.row}>
          <View style={styles.amount}>
            <Text variant="display" color="white">
              {wager}
            </Text>
            <Text variant="caption" color="white">
              {wager === chipCount
                ? t('betOnMe.allIn')
                : t('betOnMe.balance', { count: chipCount })}
            </Text>
          </View>
          {presets.map((preset, index) => (
            <Touchable
              key={preset}
              aria-label={t('betOnMe.addChips', { count: preset })}
              onPress={() => changeWager(preset)}
              style={preset === wager && styles.raisedChip}
            >
              <PokerChip
                label={String(preset)}
                tint={(['sky', 'amber', 'coral'] as const)[index] ?? 'sky'}
                size={50}
              />
            </Touchable>
          ))}
        </View>
        {chipCount > increment && (
          <Slider
            accessibilityLabel={t('betOnMe.wager')}
            aria-valuenow={wager}
            minimumValue={increment}
            maximumValue={chipCount}
            step={increment}
            value={wager}
            onValueChange={changeWager}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.white}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        )}
      </View>
    </RoundScreen>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.panel,
  },
  selectedSide: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  felt: { padding: spacing.lg, borderRadius: radii.xl, backgroundColor: colors.felt },
  amount: { flex: 1 },
  raisedChip: { transform: [{ translateY: -6 }] },
  slider: { height: layout.touchTarget },
}));
