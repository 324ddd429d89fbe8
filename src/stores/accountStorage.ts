import AsyncStorage from '@react-native-async-storage/async-storage';

/** Removes every stored value whose key names `userId`: the cache, the outbox and the drafts. */
export async function removeAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId)));
}
