import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatHeading } from '../../components/chats/ChatHeading';
import { ChatUnavailable, isChatUnavailable } from '../../components/chats/ChatUnavailable';
import { ExitRows } from '../../components/chats/ExitRows';
import { MemberList } from '../../components/chats/MemberList';
import { MuteRow } from '../../components/chats/MuteRow';
import { OwnerSettings } from '../../components/chats/OwnerSettings';
import { JoinRequestList } from '../../components/invites/JoinRequestList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';

export function ChatSettingsScreen({ route }: ScreenProps<'ChatSettings'>) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const query = useChatQuery(route.params.chatId);
  const header = <StackHeader title={t('settings.title')} />;
  if (isChatUnavailable(query.error)) {
    return (
      <Screen header={header}>
        <ChatUnavailable />
      </Screen>
    );
  }
  return (
    <Screen padded={false} header={header} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(chat) => (
          <>
            <ChatHeading chat={chat} />
            {chat.isReadOnly ? (
              <Text variant="secondary" color="textMuted" align="center" style={styles.notice}>
                {t('settings.readOnly')}
              </Text>
            ) : (
              <>
                {chat.ownerId === userId && <JoinRequestList chatId={chat.id} />}
                {chat.ownerId === userId && <OwnerSettings chat={chat} />}
                <MuteRow chat={chat} />
                <MemberList chat={chat} />
              </>
            )}
            <View style={styles.exits}>
              <ExitRows chat={chat} />
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  notice: { paddingHorizontal: spacing.xl },
  exits: {
    marginTop: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
