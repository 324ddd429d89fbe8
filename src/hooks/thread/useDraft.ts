import { useMemo } from 'react';

import {
  EMPTY_DRAFT,
  getDraftKey,
  readDraft,
  useDraftStore,
  writeDraft,
  type Draft,
} from '../../stores/draftStore';
import { useCurrentUserId } from '../account/useCurrentUser';

export function useDraft(chatId: string): Draft {
  const draftKey = getDraftKey(useCurrentUserId(), chatId);
  return useDraftStore(({ drafts }) => drafts[draftKey] ?? EMPTY_DRAFT);
}

export function useDraftText(chatId: string): string {
  return useDraft(chatId).text;
}

/** Reads and writes the draft without re-rendering the caller on a keystroke. */
export function useDraftActions(chatId: string) {
  const draftKey = getDraftKey(useCurrentUserId(), chatId);
  return useMemo(
    () => ({
      getDraft: () => readDraft(draftKey),
      updateDraft: (changes: Partial<Draft>) => writeDraft(draftKey, changes),
    }),
    [draftKey],
  );
}
