import { create } from 'zustand';

interface UploadState {
  /** The one upload in flight, with the fraction of its bytes that has been sent. */
  activeUpload: { clientId: string; progress: number } | null;
  /** The photos picked since the app started, by `clientId`. They show until a thumbnail loads. */
  previewUris: Record<string, string>;
}

export const useUploadStore = create<UploadState>(() => ({ activeUpload: null, previewUris: {} }));

export function addPreviewUri(clientId: string, uri: string): void {
  useUploadStore.setState(({ previewUris }) => ({
    previewUris: { ...previewUris, [clientId]: uri },
  }));
}
