import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/chats';
import { ActionRow } from '../../components/account/ActionRow';
import { ListIntro } from '../../components/account/ListIntro';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useChangeRelation, useFriendsQuery } from '../../hooks/friends/useFriends';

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
              <ListIntro>{t('blocked.explanation')}</ListIntro>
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
    <ActionRow leading={<Avatar person={person} />} name={person.displayName}>
      <Button
        size="small"
        variant="secondary"
        label={t('actions.unblock')}
        aria-label={t('actions.unblockName', { name: person.displayName })}
        loading={changeRelation.isPending}
        onPress={() => changeRelation.mutate({ action: 'unblock' })}
      />
    </ActionRow>
  );
}
