import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme';
import { OfflineBanner } from './OfflineBanner';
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
  const columnStyle = [styles.column, padded && styles.padded, contentStyle];

  const refreshContent = () => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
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
          <ScrollView
            {...scrollViewProps}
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
          </ScrollView>
        ) : (
          <View style={[styles.fill, columnStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' },
  padded: { gap: spacing.lg, padding: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
