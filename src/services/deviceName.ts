import * as Device from 'expo-device';
import { Platform } from 'react-native';

import { i18n } from '../i18n';

/** Names this device in the lists of sessions and passkeys: its model, never its owner's name. */
export function getDeviceName(): string | undefined {
  if (Platform.OS !== 'web') return Device.modelName ?? undefined;
  return Device.osName
    ? i18n.t('account:devices.browserOn', { system: Device.osName })
    : i18n.t('account:devices.browser');
}
