import { create } from 'zustand';

interface OpenOverlay {
  id: string;
  close: () => void;
}

/** The open sheets and dialogs, the topmost one last. */
export const useOverlayStore = create<{ overlays: OpenOverlay[] }>(() => ({ overlays: [] }));

/** Records `overlay` as the topmost one and returns the function that removes it. */
export function registerOverlay(overlay: OpenOverlay): () => void {
  useOverlayStore.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
  return () =>
    useOverlayStore.setState(({ overlays }) => ({
      overlays: overlays.filter((item) => item !== overlay),
    }));
}

/** For navigation that starts outside the app: an overlay would cover the new screen. */
export function closeOverlays(): void {
  useOverlayStore.getState().overlays.forEach(({ close }) => close());
}
