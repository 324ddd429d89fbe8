import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { MessageExcerpt } from '../api/messages';

export interface Draft {
  text: string;
  asksAssistant: boolean;
  replyTo: MessageExcerpt | null;
  /** A sent message that is being edited. The rest of the draft returns afterwards. */
  edit: { messageId: string; text: string } | null;
}

export const EMPTY_DRAFT: Draft = { text: '', asksAssistant: false, replyTo: null, edit: null };

export const useDraftStore = create<{ drafts: Record<string, Draft> }>()(
  persist(() => ({ drafts: {} }), {
    name: 'emcee.drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function getDraftKey(userId: string, chatId: string): string {
  return `${userId}/${chatId}`;
}

export function readDraft(draftKey: string): Draft {
  return useDraftStore.getState().drafts[draftKey] ?? EMPTY_DRAFT;
}

export function writeDraft(draftKey: string, changes: Partial<Draft>): void {
  const draft = { ...readDraft(draftKey), ...changes };
  const drafts = { ...useDraftStore.getState().drafts, [draftKey]: draft };
  if (!draft.text && !draft.asksAssistant && !draft.replyTo && !draft.edit) delete drafts[draftKey];
  useDraftStore.setState({ drafts });
}
