import { View } from 'react-native';

import { createStyles, useTheme, type ColorName } from '../../theme';

interface WaveformProps {
  /** Each from 0 to 100. */
  levels: number[];
  height: number;
  barWidth: number;
  color: ColorName;
  /** The fraction of the bars, from the start, that has the full colour. */
  progress?: number;
}

export function Waveform({ levels, height, barWidth, color, progress = 1 }: WaveformProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { width: barWidth, height: Math.max(barWidth, (height * level) / 100) },
            { backgroundColor: colors[color], opacity: index < progress * levels.length ? 1 : 0.4 },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { borderRadius: radii.pill },
}));
