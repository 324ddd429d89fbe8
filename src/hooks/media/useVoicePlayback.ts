import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { fetchAttachmentLinks } from '../../api/attachments';
import { resolveApiUrl } from '../../config';
import {
  pauseVoice,
  playVoice,
  resumeVoice,
  stopVoice,
  useVoicePlayerStore,
} from '../../services/media/voicePlayer';
import { showErrorToast } from '../../stores/toastStore';

/** `playback` is null unless this attachment is the one in the player. */
export function useVoicePlayback(chatId: string, attachmentId: string) {
  const playback = useVoicePlayerStore((state) =>
    state.playback?.attachmentId === attachmentId ? state.playback : null,
  );

  function togglePlayback(): void {
    if (playback?.status === 'playing') return pauseVoice();
    if (playback?.status === 'paused') return resumeVoice();
    if (playback?.status === 'loading') return stopVoice();
    const fetchUrl = async () =>
      resolveApiUrl((await fetchAttachmentLinks(chatId, attachmentId)).url);
    void playVoice(attachmentId, fetchUrl, showErrorToast);
  }

  return { playback, togglePlayback };
}

export function useStopVoiceOnBlur(): void {
  useFocusEffect(useCallback(() => stopVoice, []));
}
