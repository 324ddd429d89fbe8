import { useEffect } from 'react';

import { ApiError } from '../../api/ApiError';
import type { Attachment } from '../../api/attachments';
import { uploadFile } from '../../api/uploadFile';
import type { OutboxEntry } from '../../messaging/outbox';
import { startUploader } from '../../messaging/uploader';
import { deletePendingFile, findPendingFileUri } from '../../services/media/localFiles';
import { useUploadStore } from '../../stores/uploadStore';
import { createLogger } from '../../utils/logger';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useSocket } from '../realtime/useSocket';
import { useOutbox } from '../thread/useOutbox';

const logger = createLogger('media');

async function uploadEntry(userId: string, entry: OutboxEntry, signal: AbortSignal) {
  const { chatId, clientId, upload } = entry;
  const uri = await findPendingFileUri(userId, clientId);
  if (!uri || !upload) {
    throw new ApiError({ code: 'local_file_missing', message: `Entry ${clientId} has no file.` });
  }
  try {
    const attachment = await uploadFile<Attachment>({
      method: 'post',
      url: `/api/v1/chats/${chatId}/attachments`,
      query: { clientId, fileName: upload.fileName, isVoice: upload.kind === 'voice' },
      uri,
      signal,
      onProgress: (progress) => useUploadStore.setState({ activeUpload: { clientId, progress } }),
    });
    return attachment.id;
  } finally {
    useUploadStore.setState({ activeUpload: null });
  }
}

/** Uploads the outbox's files for as long as the user is signed in. */
export function useUploader(): void {
  const userId = useCurrentUserId();
  const outbox = useOutbox();
  const socket = useSocket();
  useEffect(
    () =>
      startUploader({
        outbox,
        socket,
        uploadEntry: (entry, signal) => uploadEntry(userId, entry, signal),
        deleteFile: (clientId) =>
          deletePendingFile(userId, clientId).catch((error: unknown) =>
            logger.warn(`Deleting the file of entry ${clientId} failed`, error),
          ),
      }),
    [outbox, socket, userId],
  );
}
