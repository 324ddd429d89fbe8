import { createListenerMock, createPermissionMock } from './common';

export const ExpoSpeechRecognitionModule = {
  isRecognitionAvailable: jest.fn(() => true),
  supportsOnDeviceRecognition: jest.fn(() => false),
  getPermissionsAsync: createPermissionMock(),
  requestPermissionsAsync: createPermissionMock(),
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  addListener: createListenerMock(),
};
export const useSpeechRecognitionEvent = jest.fn();
