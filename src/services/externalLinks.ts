import { Linking, Platform } from 'react-native';

import { showErrorToast } from '../stores/toastStore';

/** Opens `url`, which must come from a trusted source or have a validated scheme. */
export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}

export function openPhoneDialer(phoneNumber: string): void {
  // "(0)" marks a trunk prefix that is not dialled after a country code.
  openExternalUrl(`tel:${phoneNumber.replace('(0)', '').replace(/[^\d+]/g, '')}`);
}

/** Opens the device's maps app at `destination`, an address or "lat,lng". */
export function openDirections(destination: string): void {
  const query = encodeURIComponent(destination);
  openExternalUrl(
    Platform.select({
      ios: `maps:?daddr=${query}`,
      android: `geo:0,0?q=${query}`,
      default: `https://www.openstreetmap.org/search?query=${query}`,
    }),
  );
}
