import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ChatSummary } from '../../api/messages';
import { formatMessagePreview } from '../../components/thread/messageText';
import { useCurrentUserId } from '../account/useCurrentUser';
import { buildChatQueryOptions } from '../thread/useChatQuery';
import { useDraftText } from '../thread/useDraft';

interface ChatPreview {
  /** Precedes `text`, in the accent colour. */
  highlight?: string;
  text?: string;
}

const MAX_FULL_NAME_LENGTH = 16;

/** A long name would leave no room for the message, so only its first word is shown. */
function shortenName(name: string): string {
  return name.length > MAX_FULL_NAME_LENGTH ? name.replace(/\s.*/, '') : name;
}

function useLastMessageText({ id, lastMessage, lastAuthorName }: ChatSummary): string {
  const { t } = useTranslation(['chats', 'common']);
  const viewerId = useCurrentUserId();
  // A system message names users by id, and only the chat's detail has their names.
  const { data: chat } = useQuery({
    ...buildChatQueryOptions(id),
    enabled: Boolean(lastMessage?.systemEvent),
    staleTime: Infinity,
  });
  if (!lastMessage) return t('list.noMessages');

  const profiles = chat ? [...chat.members, ...chat.formerMembers] : [];
  const getName = (userId: string) =>
    profiles.find((profile) => profile.id === userId)?.displayName ?? t('list.someone');
  const text = formatMessagePreview(lastMessage, getName);
  if (lastMessage.systemEvent || lastMessage.card || lastMessage.status !== 'complete') return text;
  if (lastMessage.isFromAssistant) return t('list.preview', { author: t('common:appName'), text });
  const author = lastMessage.authorId === viewerId ? t('common:you') : lastAuthorName;
  return t('list.preview', {
    author: author ? shortenName(author) : t('common:deletedUser'),
    text,
  });
}

/** The second line of a chat's row: waiting join requests, a draft, or the last message. */
export function useChatPreview(chat: ChatSummary, isOpen: boolean): ChatPreview {
  const { t } = useTranslation('chats');
  const draftText = useDraftText(chat.id).trim();
  const lastMessageText = useLastMessageText(chat);
  if (chat.joinRequestCount > 0) {
    return { highlight: t('list.joinRequests', { count: chat.joinRequestCount }) };
  }
  if (draftText !== '' && !isOpen && chat.unreadCount === 0) {
    return { highlight: t('list.draft'), text: draftText };
  }
  return { text: lastMessageText };
}
