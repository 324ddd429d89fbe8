import { useTranslation } from 'react-i18next';

import type { InviteLink } from '../../api/invites';
import type { Chat } from '../../api/messages';
import type { Invitation } from '../../services/contacts.types';
import { useChatQuery } from '../thread/useChatQuery';
import { useCurrentLinkQuery } from './useInviteLinks';

export interface ChatInvitation extends Invitation {
  chat: Chat;
  link: InviteLink;
}

/** The chat, its link and the text that goes with it, in the shape that `QueryState` takes. */
export function useInvitation(chatId: string) {
  const { t } = useTranslation('invites');
  const chatQuery = useChatQuery(chatId);
  const linkQuery = useCurrentLinkQuery(chatId);
  const { data: chat } = chatQuery;
  const { data: link } = linkQuery;
  const { error, fetchStatus } = chat ? linkQuery : chatQuery;
  const data: ChatInvitation | undefined = chat &&
    link && {
      chat,
      link,
      subject: t('subject', { name: chat.name }),
      message: t('message', { name: chat.name, url: link.url }),
    };
  const refetch = () => Promise.all([chatQuery.refetch(), linkQuery.refetch()]);
  return { data, error, fetchStatus, refetch };
}
