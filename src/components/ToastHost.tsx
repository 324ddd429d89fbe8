import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from '../stores/overlayStore';
import { dismissToast, useToastStore } from '../stores/toastStore';
import { createStyles, layout, spacing } from '../theme';
import { Snackbar } from './platform/Snackbar';
import { Text } from './Text';

export const TOAST_DURATION_MS = 4000;

/** Shows the current toast in the topmost layer: the overlay `overlayId`, or else the app. */
export function ToastHost({ overlayId }: { overlayId?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const isTopmost = useOverlayStore((state) => state.overlays.at(-1)?.id === overlayId);

  useEffect(() => {
    if (toast === null || !isTopmost) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTopmost, toast]);

  if (toast === null || !isTopmost) return null;
  return (
    <Snackbar
      key={toast.id}
      action={toast.action}
      onDismiss={dismissToast}
      style={styles.toast}
      // Below the header, neither the keyboard nor a screen's main button overlaps the toast.
      wrapperStyle={[styles.wrapper, { top: insets.top + layout.headerHeight + spacing.xs }]}
    >
      <Text variant="secondary" color="onInverse">
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const useStyles = createStyles(({ radii }) => ({
  wrapper: { bottom: 'auto', alignItems: 'center' },
  toast: { width: '92%', maxWidth: 420, borderRadius: radii.md },
}));
