import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ActionRowProps extends PropsWithChildren {
  leading: ReactNode;
  name: string;
  subtitle?: string;
  onPress?: () => void;
}

/** A list row whose buttons, `children`, move below a name that needs the width. */
export function ActionRow({ leading, name, subtitle, onPress, children }: ActionRowProps) {
  const styles = useStyles();
  const subject = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text numberOfLines={1}>{name}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.subject}>
          {subject}
        </Touchable>
      ) : (
        <View style={styles.subject}>{subject}</View>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  subject: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  texts: { flexShrink: 1, gap: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
