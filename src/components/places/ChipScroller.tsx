import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '../../theme';

/** A horizontally scrolling radio group that runs to the edges of an unpadded container. */
export function ChipScroller({ label, children }: PropsWithChildren<{ label: string }>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
