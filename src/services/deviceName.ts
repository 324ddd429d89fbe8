import { modelName } from 'expo-device';

/** Names this device in the lists of sessions and passkeys: its model, never its owner's name. */
export async function getDeviceName(): Promise<string | undefined> {
  return modelName ?? undefined;
}
