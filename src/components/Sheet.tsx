import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createStyles, motion, spacing } from '../theme';
import { Overlay } from './Overlay';
import { scrollViewProps } from './scrollViewProps';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const TIMING = { duration: motion.normalMs, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  /** Uppercase text above the title. */
  caption?: string;
  title?: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false for content made of `ListRow`s. */
  padded?: boolean;
}

export function Sheet(props: SheetProps) {
  const { visible } = props;
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (visible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), motion.fastMs);
    return () => clearTimeout(timer);
  }, [visible, isMounted]);

  return isMounted ? <SheetPanel {...props} /> : null;
}

function SheetPanel({
  visible,
  onClose,
  caption,
  title,
  footer,
  padded = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => progress.set(withTiming(visible ? 1 : 0, TIMING)), [progress, visible]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <Overlay label={title ?? caption} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles.container,
            isWide && styles.wideContainer,
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          <Pressable
            role="button"
            aria-label={t('actions.close')}
            onPress={onClose}
            style={styles.backdrop}
          />
          <Animated.View
            style={[
              styles.panel,
              isWide && styles.widePanel,
              { paddingBottom: insets.bottom + spacing.lg },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={[styles.header, padded && styles.gutter]}>
                <View style={styles.handle} />
                {caption ? <SectionLabel>{caption}</SectionLabel> : null}
                {title ? (
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                ) : null}
              </View>
            </GestureDetector>
            <ScrollView
              {...scrollViewProps}
              contentContainerStyle={padded && [styles.gutter, styles.content]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={[styles.footer, padded && styles.gutter]}>{footer}</View> : null}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  backdrop: { position: 'absolute', inset: 0, outlineStyle: 'solid', outlineWidth: 0 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideContainer: { justifyContent: 'center', paddingBottom: spacing.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.canvas,
  },
  widePanel: { borderRadius: radii.xl },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  gutter: { paddingHorizontal: spacing.xl },
}));
