import { createListenerMock, createPermissionMock } from './common';

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const getPermissionsAsync = createPermissionMock();
export const requestPermissionsAsync = createPermissionMock();
export const getDevicePushTokenAsync = jest.fn(async () => ({ type: 'ios', data: 'push-token' }));
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setBadgeCountAsync = jest.fn(async () => true);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addPushTokenListener = createListenerMock();
export const addNotificationReceivedListener = createListenerMock();
export const addNotificationResponseReceivedListener = createListenerMock();
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const unregisterForNotificationsAsync = jest.fn(async () => {});
