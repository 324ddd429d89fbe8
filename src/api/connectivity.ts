import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

import { resolveApiUrl } from '../config';

const OFFLINE_PROBE_INTERVAL_MS = 3000;
const ONLINE_PROBE_INTERVAL_MS = 30_000;

/** Tells react-query when the server is reachable and when the app is in the foreground. */
export function startConnectivityMonitoring(): void {
  NetInfo.configure({
    reachabilityUrl: resolveApiUrl('/api/v1/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  // In a browser with `navigator.connection`, NetInfo ignores these events, which can fire alone.
  if (Platform.OS === 'web') {
    window.addEventListener('online', () => void NetInfo.refresh());
    window.addEventListener('offline', () => void NetInfo.refresh());
  }
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS delivers no network change to an app in the background.
      if (status === 'active') void NetInfo.refresh();
      setFocused(status === 'active');
    });
    return () => subscription.remove();
  });
}
