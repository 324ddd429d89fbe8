import { useTranslation } from 'react-i18next';

import type { InviteeSelection } from '../../hooks/plans/useInviteeSelection';
import { createStyles, roomAppearances } from '../../theme';
import { FriendMultiSelect } from '../friends/FriendMultiSelect';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

export function InviteeFields({ invitees }: { invitees: InviteeSelection }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { chat, includesChat } = invitees;
  return (
    <>
      <SectionLabel inset>{t('form.who')}</SectionLabel>
      {chat && (
        <ListRow
          leading={<IconTile {...roomAppearances[chat.roomType]} size={40} />}
          title={t('form.wholeChat', { name: chat.name })}
          subtitle={t('form.wholeChatHint')}
          checked={includesChat}
          onPress={() => invitees.setIncludesChat(!includesChat)}
        />
      )}
      <FriendMultiSelect
        selectedIds={invitees.friendIds}
        onChange={invitees.setFriendIds}
        unavailableIds={invitees.chatInviteeIds}
        unavailableLabel={t('form.inChat')}
      />
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {t('form.linkHint')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
