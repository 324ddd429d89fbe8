import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, type IconName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the end of the row, or below the title if both do not fit on one line. */
  value?: string;
  /** Rendered outside the row's touch target, so it can hold controls. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** When defined, the row is a checkbox, or a radio with `role="radio"`. */
  checked?: boolean;
  destructive?: boolean;
  divider?: boolean;
}

/** A full-width row with its own horizontal padding, for containers that have none. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  chevron,
  checked,
  destructive,
  divider,
  style,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const color = destructive ? 'danger' : 'text';
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text color={color} numberOfLines={2} style={styles.lineItem}>
            {title}
          </Text>
          {value ? (
            <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.lineItem}>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={checked ? 'text' : 'textMuted'}
        />
      )}
      {chevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.row, divider && styles.divider, style]}>
      {touchableProps.onPress ? (
        <Touchable
          feedback="highlight"
          role={checked === undefined ? 'button' : 'checkbox'}
          aria-checked={checked}
          {...touchableProps}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  content: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lineItem: { maxWidth: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingEnd: spacing.lg },
}));
