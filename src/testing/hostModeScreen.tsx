import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { hostContentQuery } from '../api/hostMode';
import { queryClient } from '../api/queryClient';
import type { HostGameSetup } from '../host-mode/setup';
import { HostGameScreen } from '../screens/gameNight/HostGameScreen';
import { startHostGame, useHostModeStore } from '../stores/hostModeStore';
import { buildHostGame, HOST_CONTENT } from './hostMode';
import { renderScreen } from './render';
import { buildUser } from './users';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const recognitionListeners = new Map<string, (event: unknown) => void>();

beforeEach(async () => {
  await useHostModeStore.persist.rehydrate();
  useHostModeStore.setState({ accounts: {}, isVoiceEnabled: true });
  jest.useFakeTimers();
  jest.mocked(ExpoSpeechRecognitionModule.addListener).mockImplementation((name, listener) => {
    recognitionListeners.set(name, listener as (event: unknown) => void);
    return { remove: () => void recognitionListeners.delete(name) };
  });
});
afterEach(() => jest.useRealTimers());

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Opens a new game with no connection, on a phone that has stored the packs. */
export async function renderOfflineGame(setup: Partial<HostGameSetup>) {
  onlineManager.setOnline(false);
  queryClient.setQueryData(hostContentQuery.queryKey, HOST_CONTENT);
  startHostGame(buildUser().id, () => buildHostGame(setup));
  renderScreen(HostGameScreen);
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Waits for the handover's double-tap guard, and confirms as `name`. */
export async function confirmHandover(name: string) {
  await advanceTime(600);
  await pressButton(`I’m ${name}`);
}

export function getSpokenTexts(): string[] {
  return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}

export async function finishSpeaking() {
  jest.mocked(Speech.speak).mock.lastCall?.[1]?.onDone?.();
  await advanceTime(0);
}

export function isMicrophoneOpen(): boolean {
  return recognitionListeners.has('result');
}

export async function emitRecognitionEvent(name: string, event: unknown) {
  await act(async () => recognitionListeners.get(name)?.(event));
}

export function emitTranscript(transcript: string) {
  return emitRecognitionEvent('result', { isFinal: true, results: [{ transcript }] });
}
