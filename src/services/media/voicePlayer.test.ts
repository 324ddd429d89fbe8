import { createAudioPlayer, type AudioStatus } from 'expo-audio';

import { playVoice, stopVoice, useVoicePlayerStore } from './voicePlayer';

const fetchUrl = async () => 'https://emcee.test/voice';
const getPlayback = () => useVoicePlayerStore.getState().playback;

function emitStatus(status: Partial<AudioStatus>): void {
  const player = jest.mocked(createAudioPlayer).mock.results.at(-1)?.value;
  player.addListener.mock.lastCall[1]({ isLoaded: true, ...status });
}

afterEach(stopVoice);

it('follows the position of the player', async () => {
  await playVoice('voice-1', fetchUrl, jest.fn());

  emitStatus({ playing: true, currentTime: 1.5 });

  expect(getPlayback()).toEqual({ attachmentId: 'voice-1', status: 'playing', positionMs: 1500 });
});

it('resets when the message ends', async () => {
  await playVoice('voice-1', fetchUrl, jest.fn());

  emitStatus({ didJustFinish: true });

  expect(getPlayback()).toBeNull();
});

it('releases the native player when it stops', async () => {
  await playVoice('voice-1', fetchUrl, jest.fn());
  const player = jest.mocked(createAudioPlayer).mock.results.at(-1)?.value;

  stopVoice();

  expect(player.release).toHaveBeenCalledTimes(1);
});

it('plays only the later of two messages that are started together', async () => {
  await Promise.all([
    playVoice('voice-1', async () => 'first', jest.fn()),
    playVoice('voice-2', async () => 'second', jest.fn()),
  ]);

  expect(jest.mocked(createAudioPlayer).mock.calls.map(([url]) => url)).toEqual(['second']);
});

it('reports a URL that cannot be fetched', async () => {
  const error = new Error('Offline');
  const onError = jest.fn();

  await playVoice('voice-1', () => Promise.reject(error), onError);

  expect(onError).toHaveBeenCalledWith(error);
  expect(getPlayback()).toBeNull();
});
