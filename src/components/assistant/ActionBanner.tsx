import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ActionBannerProps extends PropsWithChildren {
  icon: IconName;
  text: string;
}

/** A slim strip under the thread's header. `children` are its buttons, which can wrap below. */
export function ActionBanner({ icon, text, children }: ActionBannerProps) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <View style={[styles.group, styles.label]}>
        <Icon name={icon} size={18} color="accentText" />
        <Text variant="label" style={styles.text}>
          {text}
        </Text>
      </View>
      <View style={styles.group}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, minHeight: layout.touchTarget },
  text: { flexShrink: 1 },
}));
