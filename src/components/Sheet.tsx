import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createStyles, motion, spacing } from '../theme';
import { buildTransition, MotionView } from './MotionView';
import { Overlay } from './Overlay';
import { KeyboardAvoidingView } from './platform/keyboard';
import { SwipeView } from './platform/SwipeView';
import { scrollViewProps } from './scrollViewProps';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const SCRIM_TRANSITION = buildTransition('opacity', motion.fastMs);
const PANEL_TRANSITION = buildTransition('transform', motion.normalMs);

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
  // A transition needs one layout in the hidden position to start from.
  const [hasLayout, setHasLayout] = useState(false);
  const isShown = visible && hasLayout;

  const header = (
    <View style={[styles.header, padded && styles.gutter]}>
      <View style={styles.handle} />
      {caption ? <SectionLabel>{caption}</SectionLabel> : null}
      {title ? (
        <Text role="heading" variant="title">
          {title}
        </Text>
      ) : null}
    </View>
  );

  return (
    <Overlay label={title ?? caption} onClose={onClose}>
      <MotionView
        motion={SCRIM_TRANSITION}
        onLayout={() => setHasLayout(true)}
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: isShown ? 1 : 0 }]}
      />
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
          <MotionView
            motion={PANEL_TRANSITION}
            style={[styles.frame, { transform: [{ translateY: isShown ? 0 : windowHeight }] }]}
          >
            <SwipeView
              handle={header}
              direction="down"
              triggerDistance={DISMISS_DISTANCE}
              maxDistance={windowHeight}
              onSwipe={onClose}
              style={[
                styles.panel,
                isWide && styles.widePanel,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              <ScrollView
                {...scrollViewProps}
                contentContainerStyle={padded && [styles.gutter, styles.content]}
              >
                {children}
              </ScrollView>
              {footer ? (
                <View style={[styles.footer, padded && styles.gutter]}>{footer}</View>
              ) : null}
            </SwipeView>
          </MotionView>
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
  frame: { flexShrink: 1, width: '100%', maxWidth: 520 },
  panel: {
    flexShrink: 1,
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
