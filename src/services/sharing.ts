import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** Hands a picture of `view` to the system's share sheet. */
export async function shareViewImage(view: View, fileName: string): Promise<void> {
  const uri = await captureRef(view, { format: 'png', fileName });
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}
