import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StackHeader } from '../StackHeader';
import { ThreadMenu } from './ThreadMenu';

const MAX_LISTED_NAME_COUNT = 3;

export function ThreadHeader({ chat }: { chat: Chat | undefined }) {
  const { t } = useTranslation('thread');
  const userId = useCurrentUserId();
  const navigation = useAppNavigation();
  const backIcon = useIsWideLayout() ? 'none' : 'back';
  if (!chat) return <StackHeader title={t('title')} backIcon={backIcon} />;

  function formatSubtitle({ isReadOnly, members }: Chat): string {
    const names = members.filter(({ id }) => id !== userId).map((member) => member.displayName);
    if (isReadOnly) return t('header.readOnly');
    if (names.length === 0) return t('header.onlyYou');
    return names.length > MAX_LISTED_NAME_COUNT
      ? t('header.memberCount', { count: members.length })
      : t('header.namesAndYou', { names: names.join(', ') });
  }

  return (
    <StackHeader
      title={chat.name}
      subtitle={formatSubtitle(chat)}
      backIcon={backIcon}
      onTitlePress={() => navigation.navigate('ChatSettings', { chatId: chat.id })}
      actions={<ThreadMenu chat={chat} />}
    />
  );
}
