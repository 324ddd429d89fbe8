import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/chats';
import type { Schemas } from '../../api/client';
import { useChangeRelation } from '../../hooks/friends/useFriends';
import { Avatar } from '../Avatar';
import { RequestRow } from '../invites/RequestRow';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

interface FriendSectionsProps {
  overview: Schemas['FriendOverview'];
  onSelect: (person: Profile) => void;
}

export function FriendSections({ overview, onSelect }: FriendSectionsProps) {
  const { t } = useTranslation('friends');
  const { incomingRequests, friends, outgoingRequests } = overview;
  const renderPerson = (person: Profile) => (
    <ListRow
      key={person.id}
      chevron
      leading={<Avatar person={person} />}
      title={person.displayName}
      onPress={() => onSelect(person)}
    />
  );
  return (
    <>
      {incomingRequests.length > 0 && <SectionLabel inset>{t('incomingRequests')}</SectionLabel>}
      {incomingRequests.map((person) => (
        <FriendRequestRow key={person.id} person={person} onPress={() => onSelect(person)} />
      ))}
      {friends.length > 0 && (
        <SectionLabel inset>{t('friendCount', { count: friends.length })}</SectionLabel>
      )}
      {friends.map(renderPerson)}
      {outgoingRequests.length > 0 && <SectionLabel inset>{t('outgoingRequests')}</SectionLabel>}
      {outgoingRequests.map(renderPerson)}
    </>
  );
}

function FriendRequestRow({ person, onPress }: { person: Profile; onPress: () => void }) {
  const { t } = useTranslation('friends');
  const changeRelation = useChangeRelation(person.id);
  return (
    <RequestRow
      person={person}
      acceptLabel={t('actions.accept')}
      acceptAccessibleLabel={t('actions.acceptName', { name: person.displayName })}
      isPending={changeRelation.isPending}
      onDecide={(isAccepted) => changeRelation.mutate({ action: isAccepted ? 'accept' : 'remove' })}
      onPress={onPress}
    />
  );
}
