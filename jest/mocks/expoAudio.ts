import { createListenerMock, createPermissionMock } from './common';

const player = {
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  seekTo: jest.fn(async () => {}),
  addListener: createListenerMock(),
};

const recorder = {
  uri: 'file:///recording.m4a',
  prepareToRecordAsync: jest.fn(async () => {}),
  record: jest.fn(),
  stop: jest.fn(async () => {}),
};

export const RecordingPresets = { HIGH_QUALITY: {}, LOW_QUALITY: {} };
export const createAudioPlayer = jest.fn(() => player);
export const useAudioPlayer = jest.fn(() => player);
export const useAudioPlayerStatus = jest.fn(() => ({
  isLoaded: true,
  playing: false,
  didJustFinish: false,
  currentTime: 0,
  duration: 0,
}));
export const useAudioRecorder = jest.fn(() => recorder);
export const useAudioRecorderState = jest.fn(() => ({ isRecording: false, durationMillis: 0 }));
export const setAudioModeAsync = jest.fn(async () => {});
export const getRecordingPermissionsAsync = createPermissionMock();
export const requestRecordingPermissionsAsync = createPermissionMock();
