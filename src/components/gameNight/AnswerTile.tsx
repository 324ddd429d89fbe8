import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useStageFont } from '../../hooks/games/useStageFont';
import { playHaptic } from '../../services/haptics';
import { createStyles, tints, useTheme, type IconName, type Tint } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface AnswerTileProps extends PropsWithChildren {
  text: string;
  letter?: string;
  tint: Tint;
  /** `strong` outlines the tile, and `muted` removes its tint. */
  emphasis?: 'normal' | 'strong' | 'muted';
  icon?: IconName;
  /** Read after `text`, to describe `icon` and `children`. */
  description?: string;
  isFullWidth?: boolean;
  /** Without it the tile is read-only. */
  onPress?: () => void;
}

export function AnswerTile(props: AnswerTileProps) {
  const { text, letter, tint, emphasis = 'normal', icon, isFullWidth, onPress } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const font = useStageFont(
    isFullWidth ? { size: 24, text, inset: 98 } : { size: 20, text, inset: 39, columnCount: 2 },
  );
  const isMuted = emphasis === 'muted';
  const color = isMuted ? 'textMuted' : 'onTint';
  const chooseAnswer = () => {
    playHaptic('medium');
    onPress?.();
  };
  return (
    <Touchable
      aria-label={[letter, text, props.description].filter(Boolean).join(', ')}
      disabled={!onPress}
      onPress={chooseAnswer}
      style={[
        styles.tile,
        isFullWidth && styles.fullWidth,
        !onPress && styles.readOnly,
        emphasis === 'strong' && styles.strong,
        { backgroundColor: isMuted ? colors.inset : tints[tint], minHeight: font.fontSize * 4 },
      ]}
    >
      {letter ? (
        <Text allowFontScaling={false} weight="bold" color={color} style={styles.letter}>
          {letter}
        </Text>
      ) : null}
      <Text
        weight="semibold"
        color={color}
        align="center"
        allowFontScaling={false}
        style={[font, isFullWidth && styles.insetText]}
      >
        {text}
      </Text>
      {props.children ? <View style={styles.details}>{props.children}</View> : null}
      {icon && <Icon name={icon} size={22} color={color} style={styles.icon} />}
    </Touchable>
  );
}

export function AnswerGrid({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 20,
    borderWidth: 3,
    borderColor: colors.transparent,
    borderRadius: radii.xl,
  },
  fullWidth: { flexBasis: '100%', paddingVertical: spacing.sm },
  readOnly: { opacity: 1 },
  strong: { borderColor: colors.text },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  insetText: { paddingHorizontal: spacing.xl },
  letter: { position: 'absolute', top: 3, start: 9 },
  icon: { position: 'absolute', top: 3, end: 5 },
}));
