import { View } from 'react-native';

import { createStyles, useTheme, type ColorName } from '../../theme';

const MIN_BAR_HEIGHT = 3;

interface WaveformProps {
  /** Each from 0 to 100. */
  levels: number[];
  height: number;
  color: ColorName;
  /** The fraction of the bars, from the start, that has the full colour. */
  progress?: number;
}

export function Waveform({ levels, height, color, progress = 1 }: WaveformProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, (height * level) / 100) },
            { backgroundColor: colors[color], opacity: index < progress * levels.length ? 1 : 0.4 },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: '1.7%', borderRadius: radii.pill },
}));
