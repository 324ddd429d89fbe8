import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { readByteCount } from '../../services/media/localFiles';
import type { PickedFile } from '../../services/media/pickers';
import { stopVoice } from '../../services/media/voicePlayer';
import { createLogger } from '../../utils/logger';

export type RecorderStatus = 'starting' | 'recording' | 'stopped' | 'denied' | 'unavailable';

const MAX_RECORDING_MS = 10 * 60_000;
const LEVEL_COUNT = 40;
const METER_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -55;
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

const logger = createLogger('recorder');

function convertToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(100, Math.max(0, 100 * (1 - decibels / SILENCE_DECIBELS)));
}

/** Records from when the caller mounts. Unmounting discards the recording. */
export function useVoiceRecorder() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<RecorderStatus>('starting');
  const [meter, setMeter] = useState({ durationMs: 0, levels: Array<number>(LEVEL_COUNT).fill(0) });
  const stopPromise = useRef<Promise<void>>(null);

  const stopRecording = useCallback(() => {
    setStatus('stopped');
    stopPromise.current ??= recorder.stop();
    return stopPromise.current;
  }, [recorder]);

  useEffect(() => {
    let isMounted = true;
    async function startRecording(): Promise<RecorderStatus> {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted || !isMounted) return 'denied';
      stopVoice();
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      if (!isMounted) await recorder.stop();
      return 'recording';
    }
    async function releaseMicrophone(): Promise<void> {
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      if (!stopPromise.current) await recorder.stop();
    }
    startRecording().then(setStatus, (error: unknown) => {
      logger.warn('Starting the recorder failed', error);
      setStatus('unavailable');
    });
    return () => {
      isMounted = false;
      // A phone has released the recorder by now and rejects. A browser needs the call.
      releaseMicrophone().catch((error: unknown) => logger.debug('Stopping failed', error));
    };
  }, [recorder]);

  useEffect(() => {
    if (status !== 'recording') return;
    const stopEarly = () => void stopRecording().catch(() => setStatus('unavailable'));
    const timer = setInterval(() => {
      const { durationMillis, metering } = recorder.getStatus();
      setMeter(({ levels }) => ({
        durationMs: durationMillis,
        levels: [...levels.slice(1), convertToLevel(metering)],
      }));
      if (durationMillis >= MAX_RECORDING_MS) stopEarly();
    }, METER_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopEarly();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [recorder, status, stopRecording]);

  async function finishRecording(): Promise<PickedFile> {
    await stopRecording();
    const { uri } = recorder;
    if (!uri) throw new Error('recorder.uri is null after stop()');
    const { durationMs } = meter;
    return {
      kind: 'voice',
      uri,
      fileName: 'voice',
      durationMs,
      byteCount: await readByteCount(uri),
    };
  }

  return { status, ...meter, finishRecording };
}
