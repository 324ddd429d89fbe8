import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii } from '../theme';
import { MotionView, type Motion } from './MotionView';

const PULSE: Motion = {
  animationName: { from: { opacity: 0.7 }, to: { opacity: 0.35 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width = '100%', height = 14, radius = radii.sm, style }: SkeletonProps) {
  const styles = useStyles();
  return (
    <MotionView
      motion={PULSE}
      style={[styles.block, { width, height, borderRadius: radius }, style]}
    />
  );
}

/** Presents the skeletons in `children` to a screen reader as one loading indicator. */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {children}
    </View>
  );
}

/** The placeholder of a list whose rows have a tile and two lines. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={52} height={52} radius={radii.lg} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '50%' : '38%'} />
            <Skeleton width={index % 2 === 0 ? '72%' : '84%'} height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  block: { opacity: 0.7, backgroundColor: colors.border },
  rows: { gap: 20, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
}));
