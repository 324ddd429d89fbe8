// Replaces the native libraries that jest-expo does not mock. A test changes one result with
// `jest.mocked(fn).mockResolvedValueOnce(...)`, or a whole module with its own `jest.mock`.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('./mocks/flashListLayout'),
);
jest.mock('expo-audio', () => require('./mocks/expoAudio'));
jest.mock('expo-contacts', () => require('./mocks/expoContacts'));
jest.mock('expo-crypto', () => require('./mocks/expoCrypto'));
// An icon whose font is not loaded sets state asynchronously, outside `act`.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-notifications', () => require('./mocks/expoNotifications'));
jest.mock('expo-secure-store', () => require('./mocks/expoSecureStore'));
jest.mock('expo-speech-recognition', () => require('./mocks/expoSpeechRecognition'));
jest.mock('expo-video', () => require('./mocks/expoVideo'));
jest.mock('react-native-passkeys', () => require('./mocks/passkeys'));

// The mocked Platform reports version 1000, for which the stack navigator uses a deprecated API.
const { Platform, ReactNativeVersion } = require('react-native');
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });
