import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChatListQuery } from '../../hooks/chats/useChatListQuery';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { OwnRequestList } from '../invites/OwnRequestList';
import { UpNextTiles } from '../plans/UpNextTiles';
import { QueryState } from '../QueryState';
import { RootHeader } from '../RootHeader';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { ChatList } from './ChatList';
import { SearchButton } from './SearchButton';

/** The chats list with its header: the home screen on a phone, a side pane in the wide layout. */
export function ChatListPane({ selectedChatId }: { selectedChatId?: string }) {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const isWide = useIsWideLayout();
  const query = useChatListQuery();
  const hasChats = Boolean(query.data?.chats.length);
  const openNewChat = () => navigation.navigate('NewChat');

  return (
    <Screen
      scroll={!hasChats}
      padded={false}
      onRefresh={query.refetch}
      hideOfflineBanner={isWide}
      header={
        <RootHeader
          title={t('list.title')}
          actions={
            <IconButton icon="create-outline" label={t('list.newChat')} onPress={openNewChat} />
          }
        />
      }
    >
      <QueryState query={query}>
        {({ chats }) =>
          chats.length === 0 ? (
            <>
              <UpNextTiles />
              <OwnRequestList />
              <EmptyState
                icon="chatbubbles-outline"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={{ label: t('list.emptyTitle'), onPress: openNewChat }}
              >
                <Button
                  variant="ghost"
                  label={t('list.joinByCode')}
                  onPress={() => navigation.navigate('JoinByCode')}
                />
              </EmptyState>
            </>
          ) : (
            <ChatList
              chats={chats}
              selectedChatId={selectedChatId}
              onRefresh={query.refetch}
              header={
                <View>
                  <SearchButton />
                  <UpNextTiles />
                  <OwnRequestList />
                  <SectionLabel inset>{t('list.title')}</SectionLabel>
                </View>
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
