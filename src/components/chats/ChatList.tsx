import { useCallback, useState, type ReactElement } from 'react';

import type { ChatSummary } from '../../api/messages';
import { useCurrentMinute } from '../../hooks/chats/useCurrentMinute';
import { useOpenChat } from '../../hooks/chats/useOpenChat';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { RecyclingList } from '../platform/RecyclingList';
import { ChatActionsSheet } from './ChatActionsSheet';
import { ChatRow } from './ChatRow';

interface ChatListProps {
  chats: ChatSummary[];
  selectedChatId?: string;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function ChatList({ chats, selectedChatId, header, onRefresh }: ChatListProps) {
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  const isWide = useIsWideLayout();
  const now = useCurrentMinute();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const menu = useSheetTarget<string>();
  const menuChat = chats.find(({ id }) => id === menu.target);

  // On a phone the thread is pushed, so that the list keeps its scroll position.
  const showThread = useCallback(
    (chatId: string) => (isWide ? openChat(chatId) : navigation.navigate('Thread', { chatId })),
    [isWide, navigation, openChat],
  );
  const refreshChats = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <>
      <RecyclingList
        data={chats}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ChatRow
            chat={item}
            isSelected={item.id === selectedChatId}
            now={now}
            onPress={showThread}
            onLongPress={menu.open}
          />
        )}
        ListHeaderComponent={header}
        // A chat that moves to the top must come into view instead of shifting the offset.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: spacing.lg }}
        refreshing={isRefreshing}
        onRefresh={refreshChats}
      />
      {menuChat && (
        <ChatActionsSheet chat={menuChat} visible={menu.isVisible} onClose={menu.close} />
      )}
    </>
  );
}
