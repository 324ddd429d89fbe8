import { View } from 'react-native';

import { createStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Key extends string> {
  /** A `notice` shows as a dot, which takes no width, and is read out by screen readers. */
  tabs: readonly { key: Key; label: string; notice?: string }[];
  value: Key;
  onChange: (key: Key) => void;
}

export function Tabs<Key extends string>({ tabs, value, onChange }: TabsProps<Key>) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.list}>
        {tabs.map(({ key, label, notice }) => (
          <Touchable
            key={key}
            role="tab"
            aria-label={notice && `${label}, ${notice}`}
            aria-selected={key === value}
            onPress={() => onChange(key)}
            style={[styles.tab, key === value && styles.selected]}
          >
            <View style={styles.label}>
              <Text variant="label" color={key === value ? 'text' : 'textMuted'} align="center">
                {label}
              </Text>
              {notice ? <View style={styles.dot} /> : null}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  list: { width: '100%', maxWidth: layout.maxContentWidth, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.text },
  label: { flexShrink: 1 },
  dot: {
    position: 'absolute',
    top: -1,
    end: -8,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
