import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStyles, tints, useTheme, type Tint } from '../../../theme';
import { Text } from '../../Text';

const EDGE_RADIUS = 44;
const EDGE_MARK_LENGTH = (2 * Math.PI * EDGE_RADIUS) / 16;

export function PokerChip({ label, tint, size }: { label: string; tint: Tint; size: number }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const center = { cx: 50, cy: 50, fill: 'none', stroke: colors.onTint };
  return (
    <View style={[styles.chip, { width: size, height: size }]}>
      <View style={styles.face}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={50} fill={tints[tint]} />
          <Circle
            {...center}
            r={EDGE_RADIUS}
            strokeWidth={8}
            strokeDasharray={[EDGE_MARK_LENGTH, EDGE_MARK_LENGTH]}
          />
          <Circle {...center} r={34} strokeWidth={1.5} />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        weight="bold"
        color="onTint"
        style={{ fontSize: size * 0.27, lineHeight: size * 0.4 }}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  chip: { alignItems: 'center', justifyContent: 'center' },
  face: { position: 'absolute' },
}));
