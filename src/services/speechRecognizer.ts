import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

export type MicrophoneAccess = 'granted' | 'denied' | 'unavailable';

export interface ListenOptions {
  /** Words that the recognizer should favor. */
  expectedPhrases: string[];
  /** Receives the alternative transcripts of an utterance, the most likely first. */
  onTranscripts: (transcripts: string[], isFinal: boolean) => void;
  /** A BCP 47 tag to transcribe free text in. Without it, short English answers are expected. */
  dictationLanguage?: string;
  signal: AbortSignal;
}

export interface SpeechRecognizer {
  requestAccess(): Promise<MicrophoneAccess>;
  /** Listens until `signal` aborts, and then resolves with `granted`, or until listening fails. */
  listenForSpeech(options: ListenOptions): Promise<MicrophoneAccess>;
}

const RESTART_DELAY_MS = 300;
const TRANSIENT_ERRORS: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'busy',
  'interrupted',
  'no-speech',
  'speech-timeout',
];

const ANSWER_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: 'en-US',
  maxAlternatives: 5,
  iosTaskHint: 'confirmation',
  // The default mode, `measurement`, outlasts recognition and lowers the volume of the host's voice.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
  // The free-form model on Android drops utterances as short as one letter.
  androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
};
const DICTATION_OPTIONS: ExpoSpeechRecognitionOptions = {
  maxAlternatives: 1,
  addsPunctuation: true,
  iosTaskHint: 'dictation',
};

export const speechRecognizer: SpeechRecognizer = {
  async requestAccess() {
    if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return 'unavailable';
    const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async listenForSpeech(options) {
    if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return 'unavailable';
    let isOnDevice = ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
    while (!options.signal.aborted) {
      const access = await recognizeUtterance(options, isOnDevice);
      if (access === 'denied' || (access === 'unavailable' && !isOnDevice)) return access;
      // A phone can support recognition on the device and still lack the model of the language.
      if (access === 'unavailable') isOnDevice = false;
      await new Promise((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
    }
    return 'granted';
  },
};

function recognizeUtterance(
  { expectedPhrases, onTranscripts, dictationLanguage, signal }: ListenOptions,
  isOnDevice: boolean,
): Promise<MicrophoneAccess> {
  return new Promise((resolve) => {
    const finishUtterance = (access: MicrophoneAccess) => {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abortUtterance);
      resolve(access);
    };
    const abortUtterance = () => {
      finishUtterance('granted');
      ExpoSpeechRecognitionModule.abort();
    };
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) =>
        onTranscripts(
          results.map((result) => result.transcript),
          isFinal,
        ),
      ),
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        if (TRANSIENT_ERRORS.includes(error)) return;
        finishUtterance(error === 'not-allowed' ? 'denied' : 'unavailable');
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => finishUtterance('granted')),
    ];
    signal.addEventListener('abort', abortUtterance);
    ExpoSpeechRecognitionModule.start({
      ...(dictationLanguage ? { ...DICTATION_OPTIONS, lang: dictationLanguage } : ANSWER_OPTIONS),
      interimResults: true,
      contextualStrings: expectedPhrases,
      requiresOnDeviceRecognition: isOnDevice,
    });
  });
}
