import { MAX_MESSAGE_LENGTH, type Chat } from '../../api/messages';
import { EMPTY_DRAFT } from '../../stores/draftStore';
import { useDraft, useDraftActions } from './useDraft';
import { useEditMessage } from './useMessageMutations';
import { useSendMessage } from './useSendMessage';
import { useTypingAnnouncement } from './useTyping';

/** The composer's text is the draft's, or that of the message being edited. */
export function useComposer(chat: Chat) {
  const draft = useDraft(chat.id);
  const { getDraft, updateDraft } = useDraftActions(chat.id);
  const sendMessage = useSendMessage(chat.id);
  const editMessage = useEditMessage(chat.id);
  const announceTyping = useTypingAnnouncement(chat.id);

  const text = draft.edit?.text ?? draft.text;
  // The server counts code points, of which there are never more than UTF-16 units.
  const excessLength = text.length > MAX_MESSAGE_LENGTH ? [...text].length - MAX_MESSAGE_LENGTH : 0;
  const canSubmit = text.trim() !== '' && excessLength <= 0 && !editMessage.isPending;

  /** Unlike `text`, it includes a change that has not rendered yet. */
  function getCurrentText(): string {
    const currentDraft = getDraft();
    return currentDraft.edit?.text ?? currentDraft.text;
  }

  function changeText(newText: string): void {
    if (draft.edit) return updateDraft({ edit: { ...draft.edit, text: newText } });
    updateDraft({ text: newText });
    if (newText !== '') announceTyping();
  }

  function submitText(): void {
    if (!canSubmit) return;
    if (draft.edit) {
      return editMessage.mutate(draft.edit, { onSuccess: () => updateDraft({ edit: null }) });
    }
    const { asksAssistant, replyTo } = draft;
    sendMessage({ text: text.trim(), asksAssistant, replyToId: replyTo?.id }, replyTo);
    updateDraft(EMPTY_DRAFT);
  }

  return {
    draft,
    text,
    excessLength,
    canSubmit,
    changeText,
    getCurrentText,
    submitText,
    updateDraft,
  };
}
