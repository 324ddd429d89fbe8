import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useStageFont } from '../../hooks/gameNight/useStageFont';
import { createStyles, tints, type Tint } from '../../theme';
import { Appear } from '../games/scoreboard/Appear';
import { Text } from '../Text';

const SHORT_TITLE_LENGTH = 28;

interface StageProps extends PropsWithChildren {
  /** Without a tint the title stands on the canvas, above coloured answers. */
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
  const titleFont = useStageFont(tint ? baseFontSize + 8 : baseFontSize);
  const captionFont = useStageFont(19);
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
      {caption ? (
        <Text weight="medium" color={color} align="center" style={captionFont}>
          {caption}
        </Text>
      ) : null}
      <Text
        role="heading"
        weight="bold"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={titleFont}
      >
        {title}
      </Text>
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
