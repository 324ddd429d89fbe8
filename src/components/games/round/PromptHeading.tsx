import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, tints, type Tint } from '../../../theme';
import { Text } from '../../Text';
import { StageText } from '../StageText';

const FONT_SIZES = { regular: 25, large: 30 };

interface PromptHeadingProps extends PropsWithChildren {
  caption?: string;
  /** The prompt. `children` can replace it with a styled version. */
  text: string;
  tint?: Tint;
  /** `large` is for a screen without a list of options. */
  size?: keyof typeof FONT_SIZES;
}

/** The round's question, centered in the space that the controls leave. */
export function PromptHeading(props: PromptHeadingProps) {
  const { caption, text, tint, size = 'regular', children } = props;
  const styles = useStyles();
  return (
    <View style={[styles.prompt, tint && [styles.card, { backgroundColor: tints[tint] }]]}>
      {caption ? (
        <Text variant="label" color={tint ? 'onTint' : 'textMuted'} align="center">
          {caption}
        </Text>
      ) : null}
      <StageText role="heading" size={FONT_SIZES[size]} text={text} color={tint && 'onTint'}>
        {children}
      </StageText>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.xxl },
}));
