import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChatPreview } from '../../api/invites';
import { createStyles, roomAppearances } from '../../theme';
import { Card } from '../Card';
import { ChatBadges } from '../chats/ChatBadges';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

/** What an invitee sees of a chat. `children` replace the note on who can join. */
export function InvitationPreview({ chat, children }: PropsWithChildren<{ chat: ChatPreview }>) {
  const { t } = useTranslation(['invites', 'chats']);
  const styles = useStyles();
  const { icon, tint } = roomAppearances[chat.roomType];
  return (
    <View style={styles.preview}>
      <Card tint={tint} style={styles.card}>
        <View style={styles.disc}>
          <Icon name={icon} size={34} color="onTint" />
        </View>
        <SectionLabel role={undefined} color="onTint">
          {t('join.caption')}
        </SectionLabel>
        <Text role="heading" weight="bold" color="onTint" align="center" style={styles.name}>
          {chat.name}
        </Text>
        <ChatBadges chat={chat} isOnTint />
        <Text variant="secondary" color="onTint">
          {t('chats:memberCount', { count: chat.memberCount })}
        </Text>
      </Card>
      {children ?? (
        <Text variant="secondary" color="textMuted" align="center">
          {`${t(`chats:visibilityDescriptions.${chat.visibility}`)}. ${t('historyNotice')}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  preview: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  card: { alignItems: 'center', gap: 10, paddingVertical: spacing.xl, borderRadius: radii.xl },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.white,
    transform: [{ rotate: '-6deg' }],
  },
  name: { fontSize: 28, lineHeight: 35, letterSpacing: -0.3 },
}));
