import { View } from 'react-native';

import { createStyles } from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string; count?: number }[];
  value: Key;
  onChange: (key: Key) => void;
}

export function Tabs<Key extends string>({ tabs, value, onChange }: TabsProps<Key>) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.list}>
        {tabs.map(({ key, label, count = 0 }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === value}
            onPress={() => onChange(key)}
            style={[styles.tab, key === value && styles.selected]}
          >
            <Text
              variant="label"
              color={key === value ? 'text' : 'textMuted'}
              align="center"
              style={styles.label}
            >
              {label}
            </Text>
            <Badge count={count} tone="soft" />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  list: { width: '100%', maxWidth: layout.maxContentWidth, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.text },
  label: { flexShrink: 1 },
}));
