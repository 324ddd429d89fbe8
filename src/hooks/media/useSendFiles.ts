import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '../../api/ApiError';
import { MAX_UPLOAD_BYTES } from '../../api/attachments';
import type { Chat } from '../../api/messages';
import { playHaptic } from '../../services/haptics';
import { compressPhoto, isCompressible } from '../../services/media/compression';
import { deletePendingFile, savePendingFile } from '../../services/media/localFiles';
import type { PickedFile } from '../../services/media/pickers';
import { addPreviewUri } from '../../stores/uploadStore';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useDraftActions } from '../thread/useDraft';
import { useOutbox } from '../thread/useOutbox';
import { useSendMessage } from '../thread/useSendMessage';

type StagedFile = PickedFile & { clientId: string };

/** Compresses and stores every file, or none. */
async function stageFiles(userId: string, pickedFiles: PickedFile[]): Promise<StagedFile[]> {
  const stagedFiles: StagedFile[] = [];
  try {
    // One at a time, because a decoded photo takes tens of megabytes.
    for (const pickedFile of pickedFiles) {
      const file = isCompressible(pickedFile) ? await compressPhoto(pickedFile) : pickedFile;
      if (file.byteCount > MAX_UPLOAD_BYTES) {
        throw new ApiError({ code: 'file_too_large', message: `byteCount is ${file.byteCount}.` });
      }
      const clientId = randomUUID();
      await savePendingFile(userId, clientId, file.uri);
      stagedFiles.push({ ...file, clientId });
    }
    return stagedFiles;
  } catch (error) {
    await Promise.all(stagedFiles.map(({ clientId }) => deletePendingFile(userId, clientId)));
    throw error;
  }
}

/** Adds one outbox entry for each file. The first answers the draft's quote, the last has `caption`. */
export function useSendFiles(chat: Chat) {
  const userId = useCurrentUserId();
  const outbox = useOutbox();
  const sendMessage = useSendMessage(chat.id);
  const { getDraft, updateDraft } = useDraftActions(chat.id);

  async function sendFiles({ files, caption = '' }: { files: PickedFile[]; caption?: string }) {
    const stagedFiles = await stageFiles(userId, files);
    // A Co-Parenting caption is a message of its own, so that the heat check can hold it.
    const isCaptionSeparate = chat.roomType === 'coparenting' && caption !== '';
    const { replyTo } = getDraft();
    stagedFiles.forEach(({ clientId, uri, ...upload }, index) => {
      const quote = index === 0 ? replyTo : null;
      const text = index === files.length - 1 && !isCaptionSeparate ? caption : '';
      if (upload.kind === 'image') addPreviewUri(clientId, uri);
      const content = { text, replyToId: quote?.id };
      outbox.add({ chatId: chat.id, clientId, status: 'uploading', content, quote, upload });
    });
    if (isCaptionSeparate) sendMessage({ text: caption });
    updateDraft({ replyTo: null });
    playHaptic('light');
  }

  return useMutation({ mutationFn: sendFiles, networkMode: 'always' });
}
