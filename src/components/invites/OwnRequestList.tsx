import { useTranslation } from 'react-i18next';

import { useOwnRequestsQuery, useWithdrawRequest } from '../../hooks/invites/useJoining';
import { requestConfirmation } from '../../stores/confirmationStore';
import { roomAppearances } from '../../theme';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

/** The chats that the user has asked to join, or nothing. */
export function OwnRequestList() {
  const { t } = useTranslation('invites');
  const requests = useOwnRequestsQuery().data?.requests ?? [];
  const withdrawRequest = useWithdrawRequest();
  if (requests.length === 0) return null;

  const confirmWithdrawal = async (chatId: string, name: string) => {
    const isConfirmed = await requestConfirmation({
      title: t('requests.withdrawTitle', { name }),
      confirmLabel: t('requests.withdraw'),
      cancelLabel: t('requests.keepWaiting'),
      destructive: true,
    });
    if (isConfirmed) withdrawRequest.mutate(chatId);
  };

  return (
    <>
      <SectionLabel inset>{t('join.pendingTitle')}</SectionLabel>
      {requests.map(({ chatId, name, roomType }) => (
        <ListRow
          key={chatId}
          leading={<IconTile icon={roomAppearances[roomType].icon} />}
          title={name}
          subtitle={t('requests.ownerAsked')}
          trailing={
            <IconButton
              icon="close"
              variant="inset"
              label={t('requests.withdraw')}
              onPress={() => confirmWithdrawal(chatId, name)}
            />
          }
        />
      ))}
    </>
  );
}
