import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/messages';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useChatRequestsQuery } from '../../hooks/invites/useJoining';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Tells a chat's owner, above the thread, that people are waiting. */
export function JoinRequestsBanner({ chat }: { chat: Chat }) {
  return chat.ownerId === useCurrentUserId() ? <OwnerBanner chatId={chat.id} /> : null;
}

function OwnerBanner({ chatId }: { chatId: string }) {
  const { t } = useTranslation(['invites', 'chats']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const requests = useChatRequestsQuery(chatId).data?.requests ?? [];
  const [firstRequest] = requests;
  if (!firstRequest) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('ChatSettings', { chatId })}
      style={styles.banner}
    >
      <Avatar person={firstRequest.user} size={28} />
      <Text variant="label" numberOfLines={1} style={styles.text}>
        {requests.length === 1
          ? t('requests.bannerOne', { name: firstRequest.user.displayName })
          : t('chats:list.joinRequests', { count: requests.length })}
      </Text>
      <Text variant="label" weight="semibold" color="accentText">
        {t('requests.review')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  banner: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  text: { flex: 1 },
}));
