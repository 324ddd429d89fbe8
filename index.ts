import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './src/App';
import { productionServices } from './src/services/productionServices';

function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must be set when the iOS or Android bundle is built');
}

registerRootComponent(() =>
  createElement(App, { apiUrl: getApiUrl(), services: productionServices }),
);
