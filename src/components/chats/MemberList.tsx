import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/chats';
import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useRemoveMember } from '../../hooks/chats/useChatMutations';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requestConfirmation } from '../../stores/confirmationStore';
import { radii } from '../../theme';
import { Avatar } from '../Avatar';
import { PersonSheet } from '../friends/PersonSheet';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';

export function MemberList({ chat }: { chat: Chat }) {
  const { t } = useTranslation(['chats', 'common']);
  const navigation = useAppNavigation();
  const userId = useCurrentUserId();
  const removeMember = useRemoveMember(chat.id);
  const sheet = useSheetTarget<Member>();
  const selectedMember = sheet.target;

  const confirmRemoval = async (member: Member) => {
    sheet.close();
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
      <ListRow
        leading={
          <IconTile icon="person-add-outline" size={40} style={{ borderRadius: radii.pill }} />
        }
        title={t('settings.invite')}
        onPress={() => navigation.navigate('Invite', { chatId: chat.id })}
      />
      {chat.members.map((member) => {
        const isViewer = member.id === userId;
        return (
          <ListRow
            key={member.id}
            leading={<Avatar person={member} />}
            title={isViewer ? t('settings.you', { name: member.displayName }) : member.displayName}
            value={member.role === 'owner' ? t('settings.owner') : undefined}
            chevron={!isViewer}
            onPress={isViewer ? undefined : () => sheet.open(member)}
          />
        );
      })}
      {selectedMember && (
        <PersonSheet
          person={selectedMember}
          chatId={chat.id}
          visible={sheet.isVisible}
          onClose={sheet.close}
        >
          {chat.ownerId === userId && (
            <ListRow
              destructive
              icon="remove-circle-outline"
              title={t('settings.removeMember.action')}
              onPress={() => confirmRemoval(selectedMember)}
            />
          )}
        </PersonSheet>
      )}
    </>
  );
}
