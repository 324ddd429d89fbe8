import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getLinkPath, resolveLinkPath } from './linking';

const MAX_AGE_MS = 60 * 60 * 1000;

interface PendingLinkState {
  link: { path: string; savedAt: number } | null;
}

// Persisted because the system may terminate the app while the user reads the sign-in e-mail.
const usePendingLinkStore = create<PendingLinkState>()(
  persist((): PendingLinkState => ({ link: null }), {
    name: 'emcee.pendingLink',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Keeps `url` until the user is signed in, if it names a screen other than the home screen. */
export function savePendingLink(url: string): void {
  const path = getLinkPath(url);
  if (path === '' || resolveLinkPath(path, 'signedIn') === undefined) return;
  usePendingLinkStore.setState({ link: { path, savedAt: Date.now() } });
}

/** Restores the stored link, then replaces it with the link that launched the app. */
export async function restorePendingLink(): Promise<void> {
  await usePendingLinkStore.persist.rehydrate();
  const launchUrl = await Linking.getInitialURL();
  if (launchUrl) savePendingLink(launchUrl);
}

export function getPendingLinkPath(): string | null {
  const { link } = usePendingLinkStore.getState();
  return link !== null && Date.now() - link.savedAt < MAX_AGE_MS ? link.path : null;
}

export function clearPendingLink(): void {
  usePendingLinkStore.setState({ link: null });
}
