import { useEffect, useEffectEvent, useId, useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { registerOverlay } from '../stores/overlayStore';
import { GestureRoot } from './platform/GestureRoot';
import { ToastHost } from './ToastHost';

interface OverlayProps extends PropsWithChildren {
  /** The accessible name of the dialog. */
  label?: string;
  /** Called on Android back, the Escape key and the VoiceOver escape gesture. */
  onClose: () => void;
}

/** The full-window layer of a sheet or a dialog, open for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const overlayId = useId();
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => registerOverlay({ id: overlayId, close: () => closeOverlay() }), [overlayId]);
  // A layout effect, so that it runs before a field in the overlay takes focus.
  useLayoutEffect(() => {
    // The keyboard of the screen underneath would cover the overlay. A browser moves focus itself.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  const content = (
    <GestureRoot style={StyleSheet.absoluteFill}>
      <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
        <ToastHost overlayId={overlayId} />
      </View>
    </GestureRoot>
  );
  // iOS cannot present a second Modal while a sibling is open or closing.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
