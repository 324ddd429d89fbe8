import { View, type ViewProps } from 'react-native';

import { createStyles, useTheme, type IconName } from '../theme';
import { TONES, type Tone } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_COUNT = 99;

interface BadgeProps extends ViewProps {
  /** A count of 0 renders nothing. */
  count?: number;
  label?: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ count, label, icon, tone, style, ...viewProps }: BadgeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (count === 0) return null;
  const isCount = count !== undefined;
  const { background, content } = TONES[tone ?? (isCount ? 'accent' : 'neutral')];
  const countText = isCount && count > MAX_COUNT ? `${MAX_COUNT}+` : count;
  return (
    <View
      {...viewProps}
      style={[
        styles.badge,
        isCount ? styles.count : styles.label,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text
        variant="caption"
        weight={isCount ? 'semibold' : 'medium'}
        color={content}
        numberOfLines={1}
        style={styles.text}
      >
        {countText ?? label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  count: { minWidth: 22, minHeight: 22, paddingHorizontal: 6 },
  label: { minHeight: 26, paddingHorizontal: 10 },
  text: { flexShrink: 1, fontSize: 12 },
}));
