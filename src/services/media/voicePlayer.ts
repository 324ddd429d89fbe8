// One player serves every voice message, so playback outlives a row that scrolls out of the list.
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { create } from 'zustand';

export interface VoicePlayback {
  attachmentId: string;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

const STATUS_INTERVAL_MS = 100;

export const useVoicePlayerStore = create<{ playback: VoicePlayback | null }>(() => ({
  playback: null,
}));

let player: AudioPlayer | null = null;
let playerSubscription: { remove(): void } | null = null;

function updatePlayback(changes: Partial<VoicePlayback>): void {
  useVoicePlayerStore.setState(({ playback }) => ({
    playback: playback && { ...playback, ...changes },
  }));
}

export function stopVoice(): void {
  playerSubscription?.remove();
  player?.pause();
  player?.remove();
  // On a phone, `remove` only unregisters the player, which keeps its decoder until it is released.
  player?.release();
  playerSubscription = null;
  player = null;
  useVoicePlayerStore.setState({ playback: null });
}

/** Replaces whatever is playing. `onError` is called if the URL or the audio cannot be loaded. */
export async function playVoice(
  attachmentId: string,
  fetchUrl: () => Promise<string>,
  onError: (error: unknown) => void,
): Promise<void> {
  stopVoice();
  const playback: VoicePlayback = { attachmentId, status: 'loading', positionMs: 0 };
  useVoicePlayerStore.setState({ playback });
  const isCurrent = () => useVoicePlayerStore.getState().playback === playback;
  const failPlayback = (error: unknown) => {
    stopVoice();
    onError(error);
  };
  try {
    const url = await fetchUrl();
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    if (!isCurrent()) return;
    player = createAudioPlayer(url, { updateInterval: STATUS_INTERVAL_MS });
  } catch (error) {
    if (isCurrent()) failPlayback(error);
    return;
  }
  playerSubscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return failPlayback(new Error(status.error));
    if (status.didJustFinish) return stopVoice();
    if (!status.isLoaded) return;
    const positionMs = status.currentTime * 1000;
    updatePlayback({ status: status.playing ? 'playing' : 'paused', positionMs });
  });
  player.play();
}

export function pauseVoice(): void {
  player?.pause();
  updatePlayback({ status: 'paused' });
}

export function resumeVoice(): void {
  player?.play();
  updatePlayback({ status: 'playing' });
}

export function seekVoice(positionMs: number): void {
  if (!player) return;
  void player.seekTo(positionMs / 1000);
  updatePlayback({ positionMs });
}
