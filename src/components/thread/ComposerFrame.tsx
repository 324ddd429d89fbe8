import { useMemo, type PropsWithChildren } from 'react';

import { createStyles, tints, useTheme } from '../../theme';
import { MotionView, type Motion } from '../MotionView';

const CYCLE_TINTS = [tints.coral, tints.rose, tints.lilac, tints.sky, tints.sage];

function buildColorCycle(startColor: string): Motion {
  const colors = [startColor, ...CYCLE_TINTS, startColor];
  const keyframes = colors.map((borderColor, index) => [
    `${Math.round((100 * index) / (colors.length - 1))}%`,
    { borderColor },
  ]);
  return {
    animationName: Object.fromEntries(keyframes),
    animationDuration: '6s',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'linear',
  };
}

interface ComposerFrameProps extends PropsWithChildren {
  asksAssistant: boolean;
}

/** The composer's outline, which cycles through the tints while Ask AI is on. */
export function ComposerFrame({ asksAssistant, children }: ComposerFrameProps) {
  const { accent, border } = useTheme().colors;
  const styles = useStyles();
  const colorCycle = useMemo(() => buildColorCycle(accent), [accent]);
  return (
    <MotionView
      motion={asksAssistant ? colorCycle : undefined}
      style={[styles.frame, { borderColor: asksAssistant ? accent : border }]}
    >
      {children}
    </MotionView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.xxl,
    backgroundColor: colors.canvas,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
