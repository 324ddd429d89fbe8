import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing, useTheme } from '../theme';
import { OfflineBanner } from './OfflineBanner';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from './platform/keyboard';
import { scrollViewProps } from './scrollViewProps';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the main button. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself, as a list does. */
  scroll?: boolean;
  /** Pads the content by 16 and separates its children by 16. Defaults to `scroll`. */
  padded?: boolean;
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  hideOfflineBanner?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's frame: safe areas, keyboard avoidance, the offline banner and the maximum width. */
export function Screen({
  header,
  footer,
  scroll = true,
  padded = scroll,
  onRefresh,
  hideOfflineBanner,
  contentStyle,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const columnStyle = [styles.column, padded && styles.padded, contentStyle];

  const refreshContent = () => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Shrinking a form can hide its focused field, so a form scrolls to that field instead.
      enabled={!scroll}
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {!hideOfflineBanner && <OfflineBanner />}
        {scroll ? (
          <KeyboardAwareScrollView
            {...scrollViewProps}
            bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
            contentContainerStyle={[styles.scrollContent, columnStyle]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={refreshContent}
                  tintColor={colors.textMuted}
                />
              )
            }
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, columnStyle]}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView
            enabled={scroll}
            offset={{ opened: insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.column, styles.footer]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, layout }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  padded: { gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.canvas,
  },
}));
