import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { Button } from '../../components/Button';
import { FriendMultiSelect } from '../../components/friends/FriendMultiSelect';
import { IconButton } from '../../components/IconButton';
import { ChatShareSection } from '../../components/invites/ChatShareSection';
import { ShareCardSkeleton } from '../../components/invites/ShareCardSkeleton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { useInvitation } from '../../hooks/invites/useInvitation';
import { useInviteFriends } from '../../hooks/invites/useInviteLinks';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../stores/toastStore';

export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>) {
  const { chatId } = route.params;
  const { t } = useTranslation(['invites', 'common']);
  const query = useInvitation(chatId);
  const inviteFriends = useInviteFriends(chatId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const confirmInvites = ({ addedIds, pendingIds }: Schemas['FriendInviteResult']) => {
    showToast(
      pendingIds.length > 0
        ? t('friends.pending', { count: pendingIds.length })
        : t('friends.added', { count: addedIds.length }),
    );
    navigation.goBack();
  };

  const footer =
    selectedIds.length === 0 ? (
      <Button variant="secondary" label={t('common:actions.done')} onPress={navigation.goBack} />
    ) : (
      <Button
        label={t('friends.invite', { count: selectedIds.length })}
        loading={inviteFriends.isPending}
        onPress={() => inviteFriends.mutate(selectedIds, { onSuccess: confirmInvites })}
      />
    );

  return (
    <Screen
      padded={false}
      header={
        <StackHeader
          title={t('title')}
          actions={
            <IconButton
              icon="options-outline"
              label={t('links.title')}
              onPress={() => navigation.navigate('InviteLinks', { chatId })}
            />
          }
        />
      }
      footer={query.data && footer}
    >
      <QueryState query={query} skeleton={<ShareCardSkeleton />}>
        {(invitation) => (
          <>
            <ChatShareSection invitation={invitation} />
            <SectionLabel inset>{t('friends.title')}</SectionLabel>
            <FriendMultiSelect
              selectedIds={selectedIds}
              onChange={setSelectedIds}
              unavailableIds={invitation.chat.members.map(({ id }) => id)}
              unavailableLabel={t('friends.alreadyMember')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
