import { api, type Schemas } from './client';

export type Attachment = Schemas['Attachment'];
export type AttachmentKind = Attachment['kind'];

/** What an outbox entry stores about its file, to upload it and to show it meanwhile. */
export interface PendingUpload {
  kind: AttachmentKind;
  fileName: string;
  byteCount: number;
  width?: number;
  height?: number;
  durationMs?: number;
}

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_IMAGE_PROMPT_LENGTH = 1000;
/** Two thirds of the lifetime that the server gives a link. */
export const LINK_STALE_TIME_MS = 10 * 60_000;

export function fetchAttachmentLinks(chatId: string, attachmentId: string, signal?: AbortSignal) {
  return api.get('/api/v1/chats/{chat_id}/attachments/{attachment_id}/links', {
    path: { chat_id: chatId, attachment_id: attachmentId },
    signal,
  });
}
