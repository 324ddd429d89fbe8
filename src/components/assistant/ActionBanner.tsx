import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ActionBannerProps extends PropsWithChildren {
  icon: IconName;
  text: string;
}

/** A slim strip under the thread's header. `children` are its buttons. */
export function ActionBanner({ icon, text, children }: ActionBannerProps) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={18} color="accentText" />
      <Text variant="label" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  banner: {
    minHeight: layout.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  text: { flex: 1 },
}));
