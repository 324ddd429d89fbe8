import { useTranslation } from 'react-i18next';

import { ChatListPane } from '../../components/chats/ChatListPane';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

export function ChatsScreen() {
  const { t } = useTranslation('chats');
  const isWide = useIsWideLayout();
  if (!isWide) return <ChatListPane />;
  // In the wide layout the navigator draws the list beside this screen.
  return (
    <Screen>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        tint="sky"
        title={t('pick.title')}
        message={t('pick.message')}
      />
    </Screen>
  );
}
