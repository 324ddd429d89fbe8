import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import type { Profile } from '../../api/chats';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PersonHeading } from '../../components/friends/PersonHeading';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useLinkOwnerQuery } from '../../hooks/friends/useFriendLinks';
import { useChangeRelation, useRelation } from '../../hooks/friends/useFriends';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';

/** Opens from another user's personal link. */
export function FriendLinkScreen({ navigation, route }: ScreenProps<'FriendLink'>) {
  const { code } = route.params;
  const { t } = useTranslation('friends');
  const query = useLinkOwnerQuery(code);
  const openFriends = () => navigation.popTo('Friends');
  return (
    <Screen header={<StackHeader title={t('addFriend')} backIcon="close" />}>
      {hasErrorCode(query.error, 'friend_link_not_found') ? (
        <EmptyState
          icon="unlink-outline"
          tint="coral"
          title={t('link.notFoundTitle')}
          message={t('errors.friend_link_not_found')}
          action={{ label: t('link.openFriends'), onPress: openFriends }}
        />
      ) : (
        <QueryState query={query}>
          {(person) => <LinkOwner person={person} code={code} onDone={openFriends} />}
        </QueryState>
      )}
    </Screen>
  );
}

interface LinkOwnerProps {
  person: Profile;
  code: string;
  onDone: () => void;
}

function LinkOwner({ person, code, onDone }: LinkOwnerProps) {
  const { t } = useTranslation('friends');
  const styles = useStyles();
  const isOwnLink = person.id === useCurrentUserId();
  const relation = useRelation(person.id) ?? 'none';
  const changeRelation = useChangeRelation(person.id);
  const canRequest = !isOwnLink && (relation === 'none' || relation === 'incomingRequest');
  return (
    <>
      <View style={styles.person}>
        <PersonHeading person={person} note={t(isOwnLink ? 'link.own' : `relations.${relation}`)} />
      </View>
      {canRequest ? (
        <Button
          label={t(relation === 'none' ? 'actions.request' : 'actions.acceptRequest')}
          loading={changeRelation.isPending}
          onPress={() => changeRelation.mutate({ action: 'request', source: { code } })}
        />
      ) : (
        <Button variant="secondary" label={t('link.openFriends')} onPress={onDone} />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  person: { flexGrow: 1, justifyContent: 'center' },
}));
