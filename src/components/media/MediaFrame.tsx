import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';

const FRAME_WIDTH = 256;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface MediaFrameProps extends PropsWithChildren {
  width?: number | null;
  height?: number | null;
}

/** Has its final size before the picture loads, so the thread never shifts. Centres `children`. */
export function MediaFrame({ width, height, children }: MediaFrameProps) {
  const styles = useStyles();
  const naturalRatio = width && height ? width / height : 1;
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, naturalRatio));
  return <View style={[styles.frame, { aspectRatio }]}>{children}</View>;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    width: FRAME_WIDTH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.inset,
  },
}));
