import { useEffect, useEffectEvent } from 'react';

import { speechSynthesizer } from '../../services/speechSynthesizer';
import { useHostModeStore } from '../../stores/hostModeStore';

/**
 * Speaks `text` whenever it changes. `onFinished` runs after the last word, or at once when the
 * voice is off, and never for a text that was cut off.
 */
export function useNarration(text: string, onFinished?: () => void): void {
  const isVoiceEnabled = useHostModeStore((state) => state.isVoiceEnabled);
  const notifyFinished = useEffectEvent(() => onFinished?.());

  useEffect(() => {
    if (text === '') return;
    if (!isVoiceEnabled) {
      notifyFinished();
      return;
    }
    const controller = new AbortController();
    void speechSynthesizer.speakText(text, controller.signal).then(() => {
      if (!controller.signal.aborted) notifyFinished();
    });
    return () => controller.abort();
  }, [isVoiceEnabled, text]);
}
