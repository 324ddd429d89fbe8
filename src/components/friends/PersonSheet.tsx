import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../api/chats';
import { useChangeRelation, useRelation } from '../../hooks/friends/useFriends';
import { requestConfirmation } from '../../stores/confirmationStore';
import { ListRow } from '../ListRow';
import { ReportSheet } from '../moderation/ReportSheet';
import { Sheet } from '../Sheet';
import { PersonHeading } from './PersonHeading';

const CONFIRMATION_KEYS = { remove: 'confirmRemove', block: 'confirmBlock' } as const;

interface PersonSheetProps extends PropsWithChildren {
  person: Profile;
  /** A chat that the user shares with `person`, which allows a friend request. */
  chatId?: string;
  visible: boolean;
  onClose: () => void;
}

/** What the user can do about another person. `children` are further rows. */
export function PersonSheet({ person, chatId, visible, onClose, children }: PersonSheetProps) {
  const { t } = useTranslation('friends');
  const relation = useRelation(person.id);
  const { mutate: changeRelation } = useChangeRelation(person.id);
  const [isReporting, setIsReporting] = useState(false);

  const confirmChange = async (action: keyof typeof CONFIRMATION_KEYS) => {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t(`${CONFIRMATION_KEYS[action]}.title`, { name: person.displayName }),
      message: t(`${CONFIRMATION_KEYS[action]}.message`),
      confirmLabel: t(`actions.${action}`),
      destructive: true,
    });
    if (isConfirmed) changeRelation({ action });
  };
  const openReport = () => {
    onClose();
    setIsReporting(true);
  };

  return (
    <>
      <Sheet visible={visible} onClose={onClose} caption={t('person')} padded={false}>
        <PersonHeading
          person={person}
          note={relation && relation !== 'none' ? t(`relations.${relation}`) : undefined}
        />
        {relation === 'none' && chatId && (
          <ListRow
            icon="person-add-outline"
            title={t('actions.request')}
            onPress={() => changeRelation({ action: 'request', source: { chatId } })}
          />
        )}
        {relation === 'incomingRequest' && (
          <ListRow
            icon="person-add-outline"
            title={t('actions.acceptRequest')}
            onPress={() => changeRelation({ action: 'accept' })}
          />
        )}
        {relation === 'outgoingRequest' && (
          <ListRow
            icon="close-circle-outline"
            title={t('actions.withdraw')}
            onPress={() => changeRelation({ action: 'remove' })}
          />
        )}
        {relation === 'friend' && (
          <ListRow
            icon="person-remove-outline"
            title={t('actions.remove')}
            onPress={() => confirmChange('remove')}
          />
        )}
        <ListRow icon="flag-outline" title={t('actions.report')} onPress={openReport} />
        {relation === 'blocked' ? (
          <ListRow
            icon="ban-outline"
            title={t('actions.unblock')}
            onPress={() => changeRelation({ action: 'unblock' })}
          />
        ) : (
          <ListRow
            destructive
            icon="ban-outline"
            title={t('actions.block')}
            onPress={() => confirmChange('block')}
          />
        )}
        {children}
      </Sheet>
      <ReportSheet
        target={isReporting ? { userId: person.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
