import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';

/** The frame of `RootHeader` and `StackHeader`. */
export function HeaderBar({ children }: PropsWithChildren) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  bar: {
    minHeight: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
