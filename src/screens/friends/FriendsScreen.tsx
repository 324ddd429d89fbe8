import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/chats';
import { EmptyState } from '../../components/EmptyState';
import { FriendSections } from '../../components/friends/FriendSections';
import { PersonSheet } from '../../components/friends/PersonSheet';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { RootHeader } from '../../components/RootHeader';
import { Screen } from '../../components/Screen';
import { useFriendsQuery } from '../../hooks/friends/useFriends';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>) {
  const { t } = useTranslation('friends');
  const query = useFriendsQuery();
  const sheet = useSheetTarget<Profile>();
  const openAddFriend = () => navigation.navigate('AddFriend');

  return (
    <Screen
      padded={false}
      onRefresh={query.refetch}
      header={
        <RootHeader
          title={t('title')}
          actions={
            <IconButton icon="person-add-outline" label={t('addFriend')} onPress={openAddFriend} />
          }
        />
      }
    >
      <QueryState query={query}>
        {(overview) => {
          const { friends, incomingRequests, outgoingRequests } = overview;
          if (friends.length + incomingRequests.length + outgoingRequests.length === 0) {
            return (
              <EmptyState
                icon="people-outline"
                tint="sage"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={{ label: t('addFriend'), onPress: openAddFriend }}
              />
            );
          }
          return (
            <>
              <ListRow
                chevron
                leading={<IconTile icon="qr-code-outline" tint="amber" size={40} />}
                title={t('shareRow.title')}
                subtitle={t('shareRow.subtitle')}
                onPress={openAddFriend}
                style={{ marginTop: spacing.md }}
              />
              <FriendSections overview={overview} onSelect={sheet.open} />
            </>
          );
        }}
      </QueryState>
      {sheet.target && (
        <PersonSheet person={sheet.target} visible={sheet.isVisible} onClose={sheet.close} />
      )}
    </Screen>
  );
}
