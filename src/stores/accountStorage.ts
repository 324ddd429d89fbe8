import AsyncStorage from '@react-native-async-storage/async-storage';

import { useDraftStore } from './draftStore';
import { removeHostModeAccount } from './hostModeStore';

/** Removes the drafts and host-mode data of `userId`, and every stored value whose key names it. */
export async function removeAccountStorage(userId: string): Promise<void> {
  const drafts = Object.entries(useDraftStore.getState().drafts);
  useDraftStore.setState({
    drafts: Object.fromEntries(drafts.filter(([key]) => !key.includes(userId))),
  });
  removeHostModeAccount(userId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId)));
}
