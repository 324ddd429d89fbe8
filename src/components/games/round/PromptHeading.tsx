import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme';
import { Text } from '../../Text';

/** The round's question, centred in the space that the controls leave. */
export function PromptHeading({ caption, children }: PropsWithChildren<{ caption?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      {caption ? (
        <Text variant="overline" color="textMuted" align="center">
          {caption}
        </Text>
      ) : null}
      <Text role="heading" variant="title" align="center">
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
}));
