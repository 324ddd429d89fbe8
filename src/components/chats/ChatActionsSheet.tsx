import { useTranslation } from 'react-i18next';

import type { ChatSummary } from '../../api/messages';
import { useMarkChatRead, useSetMuted } from '../../hooks/chats/useChatMutations';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

interface ChatActionsSheetProps {
  chat: ChatSummary;
  visible: boolean;
  onClose: () => void;
}

/** The long-press menu of a row in the chats list. */
export function ChatActionsSheet({ chat, visible, onClose }: ChatActionsSheetProps) {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const setMuted = useSetMuted(chat.id);
  const markRead = useMarkChatRead(chat.id);
  const { lastMessage } = chat;

  const runAction = (action: () => void) => {
    onClose();
    action();
  };

  return (
    <Sheet visible={visible} onClose={onClose} title={chat.name} padded={false}>
      {lastMessage && chat.unreadCount > 0 && (
        <ListRow
          icon="checkmark-done-outline"
          title={t('list.markRead')}
          onPress={() => runAction(() => markRead.mutate(lastMessage.sequenceNumber))}
        />
      )}
      {!chat.isReadOnly && (
        <ListRow
          icon={chat.isMuted ? 'notifications-outline' : 'notifications-off-outline'}
          title={t(chat.isMuted ? 'list.unmute' : 'list.mute')}
          onPress={() => runAction(() => setMuted.mutate(!chat.isMuted))}
        />
      )}
      <ListRow
        icon="settings-outline"
        title={t('list.settings')}
        onPress={() => runAction(() => navigation.navigate('ChatSettings', { chatId: chat.id }))}
      />
    </Sheet>
  );
}
