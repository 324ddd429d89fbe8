import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/chats';
import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useRemoveMember } from '../../hooks/chats/useChatMutations';
import { requestConfirmation } from '../../stores/confirmationStore';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';

export function MemberList({ chat }: { chat: Chat }) {
  const { t } = useTranslation(['chats', 'common']);
  const userId = useCurrentUserId();
  const removeMember = useRemoveMember(chat.id);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  const confirmRemoval = async (member: Member) => {
    setSelectedMember(null);
    const isConfirmed = await requestConfirmation({
      title: t('settings.removeMember.title', { name: member.displayName }),
      message: t('settings.removeMember.message'),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) removeMember.mutate(member.id);
  };

  return (
    <>
      <SectionLabel inset>{t('memberCount', { count: chat.members.length })}</SectionLabel>
      {chat.members.map((member) => {
        const isViewer = member.id === userId;
        return (
          <ListRow
            key={member.id}
            leading={<Avatar person={member} />}
            title={isViewer ? t('settings.you', { name: member.displayName }) : member.displayName}
            value={member.role === 'owner' ? t('settings.owner') : undefined}
            onPress={isViewer ? undefined : () => setSelectedMember(member)}
          />
        );
      })}
      <Sheet
        visible={selectedMember !== null}
        onClose={() => setSelectedMember(null)}
        title={selectedMember?.displayName}
        padded={false}
      >
        {selectedMember && chat.ownerId === userId && (
          <ListRow
            destructive
            icon="remove-circle-outline"
            title={t('settings.removeMember.action')}
            onPress={() => confirmRemoval(selectedMember)}
          />
        )}
      </Sheet>
    </>
  );
}
