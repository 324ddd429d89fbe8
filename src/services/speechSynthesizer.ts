import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createLogger } from '../utils/logger';

export interface SpeechSynthesizer {
  /** Resolves once `text` has been spoken, has failed or is aborted. It never rejects. */
  speakText(text: string, signal: AbortSignal): Promise<void>;
}

const logger = createLogger('speech');

// A phone without a speech engine reports neither completion nor an error.
const BASE_TIMEOUT_MS = 4000;
const TIMEOUT_PER_CHARACTER_MS = 150;

export const speechSynthesizer: SpeechSynthesizer = {
  async speakText(text, signal) {
    // Recognition changes the iOS audio session, so the mode is set before every utterance.
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false }).catch(
      (error: unknown) => logger.warn('Setting the audio mode failed.', error),
    );
    if (signal.aborted) return;

    await new Promise<void>((resolve) => {
      const finishUtterance = () => {
        clearTimeout(timeout);
        signal.removeEventListener('abort', stopUtterance);
        resolve();
      };
      const stopUtterance = () => {
        void Speech.stop();
        finishUtterance();
      };
      const timeout = setTimeout(
        stopUtterance,
        BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS,
      );
      signal.addEventListener('abort', stopUtterance);
      Speech.speak(text, {
        language: 'en-US',
        onDone: finishUtterance,
        onStopped: finishUtterance,
        onError: finishUtterance,
      });
    });
  },
};
