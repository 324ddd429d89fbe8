import { i18n } from '../i18n';

export async function getDeviceName(): Promise<string | undefined> {
  // The user-agent parser is large, so it loads on use. A failed load must not prevent a sign-in.
  const device = await import('expo-device').catch(() => null);
  return device?.osName
    ? i18n.t('account:devices.browserOn', { system: device.osName })
    : i18n.t('account:devices.browser');
}
