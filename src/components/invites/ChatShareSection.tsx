import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useExpiryText } from '../../hooks/invites/useExpiryText';
import type { ChatInvitation } from '../../hooks/invites/useInvitation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { composeEmail } from '../../services/email';
import { createStyles, roomAppearances } from '../../theme';
import { ChatBadges } from '../chats/ChatBadges';
import { Text } from '../Text';
import { ShareActions, type ShareAction } from './ShareActions';
import { ShareCard } from './ShareCard';

/** Above this many remaining uses, the card omits the limit. */
const MAX_SHOWN_USE_COUNT = 25;

export function ChatShareSection({ invitation }: { invitation: ChatInvitation }) {
  const { t } = useTranslation(['invites', 'chats']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const cardRef = useRef<View>(null);
  const { chat, link, message } = invitation;
  const remainingUseCount = link.maxUses - link.useCount;
  const captionParts = [
    t(`chats:visibilityDescriptions.${chat.visibility}`),
    remainingUseCount <= MAX_SHOWN_USE_COUNT && t('usesLeft', { count: remainingUseCount }),
    useExpiryText(link.expiresAt),
  ];

  // A browser has no address book, so it offers the mail app's.
  const addressBookAction = Platform.select<ShareAction>({
    web: { icon: 'mail-outline', label: t('share.email'), run: () => composeEmail([], invitation) },
    default: {
      icon: 'person-add-outline',
      label: t('share.contacts'),
      run: () => navigation.navigate('InviteContacts', { chatId: chat.id }),
    },
  });

  return (
    <View style={styles.section}>
      <ShareCard
        ref={cardRef}
        title={chat.name}
        tint={roomAppearances[chat.roomType].tint}
        link={link}
        caption={captionParts.filter(Boolean).join(' · ')}
      >
        <ChatBadges chat={chat} isOnTint />
      </ShareCard>
      <ShareActions
        url={link.url}
        message={message}
        cardRef={cardRef}
        extraAction={addressBookAction}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('historyNotice')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
