import { Platform } from 'react-native';

import { i18n } from '../i18n';

/** Names this device in the lists of sessions and passkeys: its model, never its owner's name. */
export async function getDeviceName(): Promise<string | undefined> {
  // Imported on use, because on the web it brings a large user-agent parser.
  const Device = await import('expo-device');
  if (Platform.OS !== 'web') return Device.modelName ?? undefined;
  return Device.osName
    ? i18n.t('account:devices.browserOn', { system: Device.osName })
    : i18n.t('account:devices.browser');
}
