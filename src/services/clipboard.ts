import { setStringAsync } from 'expo-clipboard';

import { i18n } from '../i18n';
import { showToast } from '../stores/toastStore';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast(i18n.t('copied'));
}
