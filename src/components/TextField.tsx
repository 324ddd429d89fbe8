import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStyles, useTheme, type IconName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  /** Shown above the input, and its accessible name. */
  label: string;
  hideLabel?: boolean;
  /** `search` is a filled pill with a magnifier and no visible label. */
  variant?: 'outlined' | 'search';
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'outlined',
  hideLabel = variant === 'search',
  error,
  hint,
  icon = variant === 'search' ? 'search-outline' : undefined,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!hideLabel && (
        <Text aria-hidden variant="caption" weight="medium">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          styles[variant],
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, fonts, layout, radii, spacing }) => ({
  container: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1 },
  outlined: {
    minHeight: layout.controlHeight,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  search: { borderRadius: radii.pill, borderColor: colors.inset, backgroundColor: colors.inset },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  icon: { marginStart: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The frame's border shows focus, in place of the browser's outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingStart: spacing.sm },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
