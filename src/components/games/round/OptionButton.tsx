import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, tintNames, tints, useTheme } from '../../../theme';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const STATUSES = {
  idle: { background: 'panel', border: 'border', text: 'text', icon: null },
  muted: { background: 'canvas', border: 'border', text: 'textMuted', icon: null },
  selected: { background: 'inverse', border: 'inverse', text: 'onInverse', icon: 'lock-closed' },
  correct: { background: 'successSoft', border: 'success', text: 'text', icon: 'checkmark-circle' },
  wrong: { background: 'dangerSoft', border: 'danger', text: 'text', icon: 'close-circle' },
} as const;

export type OptionStatus = keyof typeof STATUSES;

interface OptionButtonProps extends PropsWithChildren {
  /** Chooses the letter and its tint: 0 is A. */
  index: number;
  text: string;
  status?: OptionStatus;
  /** Read after `text`, to describe `children`. */
  description?: string;
  /** Without it the option is read-only. */
  onPress?: () => void;
}

export function OptionButton({
  index,
  text,
  status = 'idle',
  description,
  onPress,
  children,
}: OptionButtonProps) {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const styles = useStyles();
  const appearance = STATUSES[status];
  const statusText = status === 'idle' || status === 'muted' ? null : t(`round.${status}`);
  const tint = tints[tintNames[index % tintNames.length] ?? 'amber'];
  return (
    <Touchable
      aria-label={[text, statusText, description].filter(Boolean).join('. ')}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        !onPress && styles.readOnly,
        { backgroundColor: colors[appearance.background], borderColor: colors[appearance.border] },
      ]}
    >
      <View style={[styles.letter, { backgroundColor: tint }]}>
        <Text allowFontScaling={false} variant="label" weight="semibold" color="onTint">
          {String.fromCharCode('A'.charCodeAt(0) + index)}
        </Text>
      </View>
      <Text weight="medium" color={appearance.text} style={styles.text}>
        {text}
      </Text>
      {children}
      {appearance.icon && (
        <Icon
          name={appearance.icon}
          size={status === 'selected' ? 18 : 24}
          color={status === 'selected' ? appearance.text : appearance.border}
        />
      )}
    </Touchable>
  );
}

/** Returns the status of option `index`. `correctIndex` is null before the reveal. */
export function getOptionStatus(
  index: number,
  selectedIndex: number | null | undefined,
  correctIndex: number | null,
): OptionStatus {
  if (correctIndex === null) return index === selectedIndex ? 'selected' : 'idle';
  if (index === correctIndex) return 'correct';
  return index === selectedIndex ? 'wrong' : 'muted';
}

const useStyles = createStyles(({ radii, spacing }) => ({
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  readOnly: { opacity: 1 },
  letter: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  text: { flex: 1 },
}));
