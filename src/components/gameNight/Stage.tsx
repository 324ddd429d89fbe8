import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, tints, type Tint } from '../../theme';
import { Appear } from '../games/scoreboard/Appear';
import { StageText } from '../games/StageText';

const SHORT_TITLE_LENGTH = 28;

interface StageProps extends PropsWithChildren {
  /** Without a tint the title is drawn on the canvas, above colored answers. */
  tint?: Tint;
  figure?: ReactNode;
  caption?: string;
  title: string;
  /** Leaves the spare height to the answers, for a title that only introduces them. */
  isCompact?: boolean;
}

/** The prompt, as large as the screen allows, so that it can be read across a room. */
export function Stage({ tint, figure, caption, title, isCompact, children }: StageProps) {
  const styles = useStyles();
  const isShort = !isCompact && title.length <= SHORT_TITLE_LENGTH;
  const baseFontSize = isShort ? 34 : 28;
  const titleSize = tint ? baseFontSize + 8 : baseFontSize;
  const color = tint ? 'onTint' : 'text';
  return (
    <Appear
      key={title}
      style={[
        styles.stage,
        isCompact && styles.compact,
        tint && [styles.tinted, { backgroundColor: tints[tint] }],
      ]}
    >
      {figure ? <View style={styles.figure}>{figure}</View> : null}
      {caption ? <StageText size={19} text={caption} weight="medium" color={color} /> : null}
      <StageText role="heading" size={titleSize} text={title} weight="bold" color={color} />
      {children}
    </Appear>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  compact: { flexGrow: 0 },
  tinted: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.xxl },
  figure: { alignItems: 'center', marginBottom: spacing.sm },
}));
