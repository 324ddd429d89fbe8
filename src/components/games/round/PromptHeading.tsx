import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, tints, type Tint } from '../../../theme';
import { Text } from '../../Text';

interface PromptHeadingProps extends PropsWithChildren {
  caption?: string;
  /** Puts the prompt on a card, for a screen that has few other controls. */
  tint?: Tint;
}

/** The round's question, centred in the space that the controls leave. */
export function PromptHeading({ caption, tint, children }: PromptHeadingProps) {
  const styles = useStyles();
  return (
    <View style={[styles.prompt, tint && [styles.card, { backgroundColor: tints[tint] }]]}>
      {caption ? (
        <Text variant="overline" color={tint ? 'onTint' : 'textMuted'} align="center">
          {caption}
        </Text>
      ) : null}
      <Text role="heading" variant="title" color={tint ? 'onTint' : 'text'} align="center">
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.xxl },
}));
