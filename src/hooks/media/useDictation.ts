import { useEffect, useState } from 'react';

import { stopVoice } from '../../services/media/voicePlayer';
import { speechRecognizer, type MicrophoneAccess } from '../../services/speechRecognizer';
import { getLocale } from '../../utils/dates';
import { useDraftActions } from '../thread/useDraft';

function appendPhrase(text: string, phrase: string): string {
  const separator = text === '' || phrase === '' || /\s$/.test(text) ? '' : ' ';
  return `${text}${separator}${phrase}`;
}

/** Appends speech to the chat's draft for as long as the caller is mounted. */
export function useDictation(chatId: string): MicrophoneAccess {
  const { getDraft, updateDraft } = useDraftActions(chatId);
  const [access, setAccess] = useState<MicrophoneAccess>('granted');

  useEffect(() => {
    const controller = new AbortController();
    // Each interim transcript replaces the one before it, until the utterance is final.
    let committedText = getDraft().text;

    async function runDictation(): Promise<MicrophoneAccess> {
      const initialAccess = await speechRecognizer.requestAccess();
      if (initialAccess !== 'granted') return initialAccess;
      stopVoice();
      return speechRecognizer.listenForSpeech({
        dictationLanguage: getLocale(),
        expectedPhrases: [],
        signal: controller.signal,
        onTranscripts: ([transcript = ''], isFinal) => {
          const text = appendPhrase(committedText, transcript.trim());
          if (isFinal) committedText = text;
          updateDraft({ text });
        },
      });
    }

    runDictation().then(setAccess, () => setAccess('unavailable'));
    return () => controller.abort();
  }, [getDraft, updateDraft]);

  return access;
}
