import type { PushNotifications } from './pushNotifications';

const doNothing = () => undefined;

/** Pushes reach phones only. */
export const pushNotifications: PushNotifications = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  getDeviceToken: async () => null,
  unregisterDevice: async () => undefined,
  onTokenChange: () => doNothing,
  onOpen: () => doNothing,
  setForegroundFilter: doNothing,
};
