import { useEffect, useEffectEvent, useState } from 'react';

import { matchSpokenAnswer } from '../../host-mode/spokenAnswer';
import { speechRecognizer, type MicrophoneAccess } from '../../services/speechRecognizer';
import { useHostDispatch } from './useHostMode';

interface Utterance {
  transcript: string;
  /** True once the utterance has ended without naming an option. */
  isUnmatched: boolean;
}

/** Listens for one of `options` for as long as the calling component is mounted. */
export function useSpokenAnswer(options: string[]) {
  const dispatch = useHostDispatch();
  const [access, setAccess] = useState<MicrophoneAccess>('granted');
  const [utterance, setUtterance] = useState<Utterance | null>(null);

  const handleTranscripts = useEffectEvent((transcripts: string[], isFinal: boolean) => {
    for (const transcript of isFinal ? transcripts : []) {
      const optionIndex = matchSpokenAnswer(transcript, options);
      if (optionIndex !== null) return dispatch({ type: 'hearAnswer', optionIndex, transcript });
    }
    const transcript = transcripts[0]?.trim();
    if (transcript) setUtterance({ transcript, isUnmatched: isFinal });
  });

  useEffect(() => {
    const controller = new AbortController();
    void speechRecognizer
      .listenForSpeech({
        expectedPhrases: options,
        onTranscripts: (transcripts, isFinal) => handleTranscripts(transcripts, isFinal),
        signal: controller.signal,
      })
      .then(setAccess);
    return () => controller.abort();
  }, [options]);

  return { access, utterance };
}

/** Returns a function that leaves the rules of Trivia, once the user has granted or denied access. */
export function useStartTrivia() {
  const dispatch = useHostDispatch();
  return () => void speechRecognizer.requestAccess().finally(() => dispatch({ type: 'continue' }));
}
