import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.emcee';

/** The public host of the web app. Links to it open the phone app, and passkeys belong to it. */
const LINK_HOST = process.env.LINK_HOST;

const CANVAS_COLORS = { light: '#FFFFFF', dark: '#222221' };
const ACCENT_COLOR = '#F2A04B';
const ICON_BACKGROUND_COLOR = '#111110';

const PERMISSION_TEXTS = {
  camera: 'Emcee uses the camera when you take a photo or video for a chat.',
  contacts: 'Emcee shows your contacts so you can pick who to invite. They stay on this phone.',
  location: 'Emcee uses your location to suggest places and shows near you.',
  microphone: 'Emcee uses the microphone for voice messages, dictation and spoken game answers.',
  photos: 'Emcee opens your photos when you share one or choose a profile picture.',
  speechRecognition: 'Emcee turns your speech into text for dictation and spoken game answers.',
};

// Absolute paths keep this file valid when another project root re-exports it.
const getAssetPath = (fileName: string) => path.join(__dirname, 'assets', fileName);

const config: ExpoConfig = {
  name: 'Emcee',
  slug: 'emcee',
  description: 'Group chat with a shared AI host, party games and plans.',
  version: '0.3.0',
  scheme: 'emcee',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`, `webcredentials:${LINK_HOST}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The message cache and the outbox must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
    intentFilters: LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: LINK_HOST }],
          },
        ]
      : [],
  },
  web: { bundler: 'metro', output: 'single', favicon: getAssetPath('favicon.png') },
  plugins: [
    '@react-native-vector-icons/ionicons',
    [
      'expo-audio',
      { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false },
    ],
    ['expo-contacts', { contactsPermission: PERMISSION_TEXTS.contacts }],
    'expo-font',
    'expo-image',
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: PERMISSION_TEXTS.microphone,
        photosPermission: PERMISSION_TEXTS.photos,
      },
    ],
    // The interface is in English only, so it is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        speechRecognitionPermission: PERMISSION_TEXTS.speechRecognition,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-light.png'),
        imageWidth: 180,
        backgroundColor: CANVAS_COLORS.light,
        dark: { image: getAssetPath('splash-dark.png'), backgroundColor: CANVAS_COLORS.dark },
      },
    ],
    'expo-video',
  ],
};

export default config;
