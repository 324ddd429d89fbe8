import type { View } from 'react-native';

import { copyText } from './clipboard';

/** Copies `message` in a browser that has no share sheet. */
export async function shareText(message: string): Promise<void> {
  if (!navigator.share) return copyText(message);
  await navigator.share({ text: message }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

/** Downloads a picture of `view`. */
export async function shareViewImage(view: View, fileName: string): Promise<void> {
  // The web implementation is large, so it loads on first use.
  const { captureRef } = await import('react-native-view-shot');
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = `${fileName}.png`;
  link.click();
}
