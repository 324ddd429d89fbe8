import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/chats';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useChangeRelation, useFriendsQuery } from '../../hooks/friends/useFriends';
import { spacing } from '../../theme';

export function BlockedUsersScreen() {
  const { t } = useTranslation('friends');
  const query = useFriendsQuery();
  return (
    <Screen
      padded={false}
      header={<StackHeader title={t('blocked.title')} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {({ blockedUsers }) =>
          blockedUsers.length === 0 ? (
            <EmptyState
              icon="ban-outline"
              tint="sage"
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
            />
          ) : (
            <>
              <Text variant="secondary" color="textMuted" style={{ padding: spacing.lg }}>
                {t('blocked.explanation')}
              </Text>
              {blockedUsers.map((person) => (
                <BlockedUserRow key={person.id} person={person} />
              ))}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function BlockedUserRow({ person }: { person: Profile }) {
  const { t } = useTranslation('friends');
  const changeRelation = useChangeRelation(person.id);
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.displayName}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('actions.unblock')}
          aria-label={t('actions.unblockName', { name: person.displayName })}
          loading={changeRelation.isPending}
          onPress={() => changeRelation.mutate({ action: 'unblock' })}
        />
      }
    />
  );
}
