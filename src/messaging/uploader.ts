import { ApiError } from '../api/ApiError';
import type { SocketClient } from '../api/socket';
import type { Outbox, OutboxEntry } from './outbox';

export interface UploaderDependencies {
  outbox: Outbox;
  socket: Pick<SocketClient, 'isConnected' | 'subscribeToConnection'>;
  /** Resolves with the attachment's id. */
  uploadEntry(entry: OutboxEntry, signal: AbortSignal): Promise<string>;
  deleteFile(clientId: string): void;
}

export const MAX_UPLOAD_ATTEMPTS = 4;
export const UPLOAD_RETRY_DELAY_MS = 2000;

/**
 * Uploads the file of each `uploading` entry and then queues the entry. Files go one at a time,
 * which keeps their order. Removing an entry cancels its upload. Returns the function that stops.
 */
export function startUploader(dependencies: UploaderDependencies): () => void {
  const { outbox, socket, uploadEntry, deleteFile } = dependencies;
  const failureCounts = new Map<string, number>();
  let activeUpload: { clientId: string; controller: AbortController } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function handleFailure({ clientId }: OutboxEntry, error: unknown): void {
    // Reconnecting starts the upload again.
    if (!socket.isConnected()) return;
    const failureCount = (failureCounts.get(clientId) ?? 0) + 1;
    if (error instanceof ApiError && error.isTransient && failureCount < MAX_UPLOAD_ATTEMPTS) {
      failureCounts.set(clientId, failureCount);
      retryTimer = setTimeout(resumeUploads, UPLOAD_RETRY_DELAY_MS * 2 ** (failureCount - 1));
      return;
    }
    failureCounts.delete(clientId);
    const errorCode = error instanceof ApiError ? error.code : 'unknown';
    outbox.update(clientId, { status: 'failed', errorCode });
  }

  async function uploadNextEntry(): Promise<void> {
    if (isStopped || activeUpload || retryTimer || !socket.isConnected()) return;
    const entry = outbox.store.getState().entries.find(({ status }) => status === 'uploading');
    if (!entry) return;
    const { clientId, content } = entry;
    const controller = new AbortController();
    activeUpload = { clientId, controller };
    try {
      const attachmentId = await uploadEntry(entry, controller.signal);
      outbox.update(clientId, { status: 'queued', content: { ...content, attachmentId } });
    } catch (error) {
      if (!controller.signal.aborted) handleFailure(entry, error);
    }
    activeUpload = null;
    void uploadNextEntry();
  }

  function resumeUploads(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void uploadNextEntry();
  }

  const unsubscribeFromConnection = socket.subscribeToConnection(resumeUploads);
  const unsubscribeFromOutbox = outbox.store.subscribe(({ entries }, previousState) => {
    for (const { clientId, upload } of previousState.entries) {
      if (!upload || entries.some((entry) => entry.clientId === clientId)) continue;
      if (activeUpload?.clientId === clientId) activeUpload.controller.abort();
      deleteFile(clientId);
    }
    void uploadNextEntry();
  });
  void uploadNextEntry();

  return () => {
    isStopped = true;
    unsubscribeFromConnection();
    unsubscribeFromOutbox();
    clearTimeout(retryTimer);
    activeUpload?.controller.abort();
  };
}
