import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_AGE_MS = 60 * 60 * 1000;

interface JoinIntentState {
  /** The invite on which a signed-out user pressed the join button. */
  intent: { code: string; savedAt: number } | null;
}

// Persisted because the system may terminate the app while the user reads the sign-in e-mail.
const useJoinIntentStore = create<JoinIntentState>()(
  persist((): JoinIntentState => ({ intent: null }), {
    name: 'emcee.joinIntent',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function saveJoinIntent(code: string): void {
  useJoinIntentStore.setState({ intent: { code, savedAt: Date.now() } });
}

/** Returns true, once, if the user asked to join by `code` before signing in. */
export function consumeJoinIntent(code: string): boolean {
  const { intent } = useJoinIntentStore.getState();
  if (intent?.code !== code) return false;
  useJoinIntentStore.setState({ intent: null });
  return Date.now() - intent.savedAt < MAX_AGE_MS;
}
