import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { useHostModeStore } from '../../stores/hostModeStore';
import {
  advanceTime,
  emitRecognitionEvent,
  finishSpeaking,
  getSpokenTexts,
  isMicrophoneOpen,
  pressButton,
  renderOfflineGame,
  emitTranscript,
  confirmHandover,
} from '../../testing/hostModeScreen';
import { renderScreen } from '../../testing/render';
import { buildUser } from '../../testing/users';
import { HostGameScreen } from './HostGameScreen';

const TWO_PLAYERS = ['Ann', 'Bo'];

async function castVotes(votesByName: Record<string, string | RegExp>) {
  await pressButton('Start voting');
  for (const [name, option] of Object.entries(votesByName)) {
    await confirmHandover(name);
    await pressButton(option);
  }
}

async function writeStatements(name: string) {
  await confirmHandover(name);
  fireEvent.changeText(screen.getByLabelText('First truth'), 'I sail');
  fireEvent.changeText(screen.getByLabelText('Second truth'), 'I knit');
  fireEvent.changeText(screen.getByLabelText('Your lie'), 'I fly');
  await pressButton('Done, read them out');
}

async function startQuestion() {
  await renderOfflineGame({ type: 'trivia', playerNames: TWO_PLAYERS });
  await pressButton('Let’s play');
}

async function startListening() {
  await startQuestion();
  await finishSpeaking();
}

describe('with no connection', () => {
  it('plays Trivia to the podium', async () => {
    await startListening();

    await emitTranscript('Oslo');
    await pressButton('Lock in Oslo');
    await pressButton('Next');
    await pressButton('B, Otter');
    await pressButton('See the podium');

    expect(screen.getByLabelText('Place 1: Ann, 150 pts')).toBeTruthy();
  });

  it('plays Would You Rather to the podium', async () => {
    await renderOfflineGame({ type: 'wyr' });

    await pressButton('Let’s play');
    await castVotes({ Ann: 'sneeze confetti', Bo: 'hiccup bubbles', Cy: 'hiccup bubbles' });
    await pressButton('See the podium');

    expect(screen.getByText('That’s the game! Congratulations, Bo and Cy.')).toBeTruthy();
  });

  it('plays Most Likely To to the podium', async () => {
    await renderOfflineGame({ type: 'mostlikely' });

    await pressButton('Let’s play');
    await castVotes({ Ann: 'Cy', Bo: 'Cy', Cy: 'Ann' });
    await pressButton('See the podium');

    expect(screen.getByLabelText('Place 1: Cy, 100 pts')).toBeTruthy();
  });

  it('plays Two Truths and a Lie to the podium', async () => {
    await renderOfflineGame({ type: 'twotruths', playerNames: TWO_PLAYERS });

    await pressButton('Let’s play');
    await writeStatements('Ann');
    await castVotes({ Bo: /I fly/ });
    await pressButton('Next');
    await writeStatements('Bo');
    await castVotes({ Ann: /I sail/ });
    await pressButton('See the podium');

    expect(screen.getByLabelText('Place 1: Bo, 150 pts')).toBeTruthy();
  });

  it('plays Charades to the podium', async () => {
    await renderOfflineGame({ type: 'charades', playerNames: TWO_PLAYERS });

    await pressButton('Let’s play');
    await confirmHandover('Ann');
    await pressButton('Correct');
    await pressButton('Skip');
    await advanceTime(60_000);
    await pressButton('Next');
    await confirmHandover('Bo');
    await advanceTime(60_000);
    await pressButton('See the podium');

    expect(screen.getByLabelText('Place 1: Ann, 100 pts')).toBeTruthy();
  });
});

describe('the host’s voice', () => {
  it('explains the rules with the server’s scoring', async () => {
    await renderOfflineGame({ type: 'charades' });

    expect(getSpokenTexts()[0]).toMatch(/^Welcome to Charades!.*60 seconds.*100 points/);
  });

  it('names the player and reads the question with its options', async () => {
    await startQuestion();

    expect(getSpokenTexts().at(-1)).toBe(
      'Ann, this one’s for you. What is the capital of Norway? A: Oslo. B: Bergen. C: Stockholm. D: Helsinki.',
    );
  });

  it('asks to be audible with the silent switch on', async () => {
    await startQuestion();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  it('keeps the captions and starts the clock when it is turned off', async () => {
    await startQuestion();

    await pressButton('Turn Emcee’s voice off');

    expect(screen.getByText('Ann, this one’s for you.')).toBeTruthy();
    expect(screen.getByRole('timer')).toBeTruthy();
  });

  it('starts the clock on a phone whose speech engine never reports back', async () => {
    await startQuestion();

    await advanceTime(20_000);

    expect(screen.getByRole('timer')).toBeTruthy();
  });
});

describe('the microphone', () => {
  it('records no answer while the host reads "Oslo" aloud', async () => {
    await startQuestion();

    await emitTranscript('Oslo');

    expect(ExpoSpeechRecognitionModule.start).not.toHaveBeenCalled();
    expect(screen.queryByText(/I heard/)).toBeNull();
  });

  it('shows what it heard and lets the players correct it', async () => {
    await startListening();

    await emitTranscript('bee');
    expect(screen.getByText(/I heard “bee\.”/)).toBeTruthy();
    await pressButton('A, Oslo');
    await pressButton('Lock in Oslo');

    expect(screen.getByText('Oslo is right! 150 points to Ann.')).toBeTruthy();
  });

  it('listens again after an utterance that names no option', async () => {
    await startListening();

    await emitTranscript('no idea');
    await emitRecognitionEvent('end', null);
    await advanceTime(300);

    expect(screen.getByText('Heard “no idea.” Say A, B, C or D.')).toBeTruthy();
    expect(ExpoSpeechRecognitionModule.start).toHaveBeenCalledTimes(2);
  });

  it('falls back from recognition on the device when the language is missing', async () => {
    jest.mocked(ExpoSpeechRecognitionModule.supportsOnDeviceRecognition).mockReturnValueOnce(true);
    await startListening();

    await emitRecognitionEvent('error', { error: 'language-not-supported' });
    await advanceTime(300);

    expect(jest.mocked(ExpoSpeechRecognitionModule.start).mock.calls).toMatchObject([
      [{ requiresOnDeviceRecognition: true }],
      [{ requiresOnDeviceRecognition: false }],
    ]);
  });

  it.each(['not-allowed', 'network'])('takes a typed answer after the error %s', async (error) => {
    await startListening();

    await emitRecognitionEvent('error', { error });
    fireEvent.changeText(screen.getByLabelText('Type an answer'), 'OSLO');
    await pressButton('Submit answer');

    expect(screen.getByText(/Oslo is right!/)).toBeTruthy();
  });

  it('closes on pause', async () => {
    await startListening();

    await pressButton('Pause');

    expect(isMicrophoneOpen()).toBe(false);
  });
});

describe('a Charades word', () => {
  beforeEach(async () => {
    await renderOfflineGame({ type: 'charades' });
    await pressButton('Let’s play');
  });

  it('stays hidden after a double tap on the previous screen', async () => {
    await pressButton('I’m Ann');

    expect(screen.queryByText('Penguin')).toBeNull();
  });

  it('is shown to the actor and never spoken', async () => {
    await confirmHandover('Ann');

    expect(screen.getByText('Penguin')).toBeTruthy();
    expect(getSpokenTexts().join()).not.toContain('Penguin');
  });

  it('is hidden while paused', async () => {
    await confirmHandover('Ann');

    await pressButton('Pause');

    expect(screen.queryByText('Penguin')).toBeNull();
  });
});

it('resumes the same question after the app is killed', async () => {
  await startListening();
  const storedState = await AsyncStorage.getItem('emcee.hostMode');
  screen.unmount();
  useHostModeStore.setState({ accounts: {} });
  await AsyncStorage.setItem('emcee.hostMode', storedState ?? '');
  await advanceTime(3_600_000);

  await act(async () => useHostModeStore.persist.rehydrate());
  renderScreen(HostGameScreen);
  await pressButton('Resume');

  expect(screen.getByText('What is the capital of Norway?')).toBeTruthy();
  expect(screen.getByRole('timer', { name: '30 seconds left' })).toBeTruthy();
});

it('does not show a game to another account on the phone', async () => {
  await startQuestion();
  screen.unmount();

  renderScreen(HostGameScreen, undefined, { user: buildUser({ id: 'user-other' }) });

  expect(screen.getByText('No game going')).toBeTruthy();
});
