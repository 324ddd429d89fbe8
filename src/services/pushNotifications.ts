import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Schemas } from '../api/client';
import { i18n } from '../i18n';

export type PushPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';
export type DevicePushToken = Schemas['PushToken'];
type Unsubscribe = () => void;

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getDeviceToken(): Promise<DevicePushToken | null>;
  /** Invalidates the device's token and clears what is displayed. */
  unregisterDevice(): Promise<void>;
  onTokenChange(listener: (token: DevicePushToken) => void): Unsubscribe;
  /** Calls `listener` with the route of each tapped push, including one that launched the app. */
  onOpen(listener: (route: string) => void): Unsubscribe;
  /** Hides a push that arrives in the foreground if `isHidden` accepts its route. */
  setForegroundFilter(isHidden: (route: string) => boolean): void;
}

// The channel that the server names in push/fcm.py.
const ANDROID_CHANNEL_ID = 'default';

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'askable' : 'blocked';
}

function toDeviceToken(token: Notifications.DevicePushToken): DevicePushToken {
  return { platform: token.type === 'ios' ? 'ios' : 'android', value: String(token.data) };
}

function getRoute({ request }: Notifications.Notification): string {
  const route = request.content.data?.route;
  return typeof route === 'string' ? route : '/';
}

/** Android shows its permission prompt, and a push, only once the channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('push:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushNotifications: PushNotifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    await createAndroidChannel();
    return toDeviceToken(await Notifications.getDevicePushTokenAsync());
  },

  async unregisterDevice() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toDeviceToken(token)),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    const handleResponse = (response: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(getRoute(response.notification));
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  setForegroundFilter(isHidden) {
    Notifications.setNotificationHandler({
      handleNotification: async (notification) => {
        const isShown = !isHidden(getRoute(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },
};
