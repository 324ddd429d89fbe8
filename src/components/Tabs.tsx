import { ScrollView, View } from 'react-native';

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
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {tabs.map(({ key, label, notice }) => (
          <Touchable
            key={key}
            role="tab"
            aria-label={notice && `${label}, ${notice}`}
            aria-selected={key === value}
            onPress={() => onChange(key)}
            style={[styles.tab, key === value && styles.selected]}
          >
            <View>
              <Text variant="label" color={key === value ? 'text' : 'textMuted'}>
                {label}
              </Text>
              {notice ? <View style={styles.dot} /> : null}
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  list: { width: '100%', maxWidth: layout.maxContentWidth, flexGrow: 0 },
  listContent: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.text },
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
