import { create } from 'zustand';

import type { Coordinates } from '../api/places';
import { onSignOut } from './sessionStore';

export interface SearchArea extends Coordinates {
  cityName: string | null;
  /** False for a city that the user typed in order to browse it. */
  isUserLocation: boolean;
}

/** The area that the user chose to browse. It lasts until the app closes. */
export const useSearchAreaStore = create<{ area: SearchArea | null }>(() => ({ area: null }));

onSignOut(async () => useSearchAreaStore.setState({ area: null }));
