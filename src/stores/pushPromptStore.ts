import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Whether this device has offered notifications; it offers them once. */
export const usePushPromptStore = create<{ hasPrompted: boolean }>()(
  persist((): { hasPrompted: boolean } => ({ hasPrompted: false }), {
    name: 'emcee.pushPrompt',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
