import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useExitChat, type ChatExit } from '../../hooks/chats/useChatMutations';
import type chatsText from '../../i18n/en/chats.json';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requestConfirmation } from '../../stores/confirmationStore';
import { ListRow } from '../ListRow';

interface ExitOption {
  exit: ChatExit;
  textKey: keyof typeof chatsText.exit;
}

function listExitOptions(chat: Chat, userId: string): ExitOption[] {
  if (chat.isReadOnly) return [{ exit: 'leave', textKey: 'discardRecord' }];
  const keepsRecord =
    chat.roomType === 'coparenting' && chat.members.length + chat.formerMembers.length > 1;
  const isOwner = chat.ownerId === userId;
  const defaultLeaveKey = isOwner ? 'leaveAsOwner' : 'leave';
  const leave: ExitOption = {
    exit: 'leave',
    textKey: keepsRecord ? 'leaveRecord' : defaultLeaveKey,
  };
  const remove: ExitOption = { exit: 'delete', textKey: keepsRecord ? 'closeRecord' : 'delete' };
  if (!isOwner) return [leave];
  return chat.members.length > 1 ? [leave, remove] : [remove];
}

/** The rows that leave or delete a chat. */
export function ExitRows({ chat }: { chat: Chat }) {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const userId = useCurrentUserId();
  const exitChat = useExitChat(chat.id);

  const confirmExit = async ({ exit, textKey }: ExitOption) => {
    const isConfirmed = await requestConfirmation({
      title: t(`exit.${textKey}.title`, { name: chat.name }),
      message: t(`exit.${textKey}.message`),
      confirmLabel: t(`exit.${textKey}.action`),
      destructive: true,
    });
    if (!isConfirmed) return;
    // The `chat:removed` event can unmount these rows first, which would cancel an `onSuccess`.
    exitChat.mutateAsync(exit).then(
      () => navigation.reset({ routes: [{ name: 'Chats' }] }),
      () => undefined,
    );
  };

  return listExitOptions(chat, userId).map((option) => (
    <ListRow
      key={option.exit}
      destructive
      icon={option.exit === 'leave' ? 'exit-outline' : 'trash-outline'}
      title={t(`exit.${option.textKey}.action`)}
      disabled={exitChat.isPending}
      onPress={() => confirmExit(option)}
    />
  ));
}
