import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useOpenChat } from '../../hooks/chats/useOpenChat';
import { useJoinChat, useJoinStateQuery, useWithdrawRequest } from '../../hooks/invites/useJoining';
import { usePlanCodeRedirect } from '../../hooks/invites/usePlanCodeRedirect';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { consumeJoinIntent } from '../../stores/joinIntentStore';
import { createStyles, useTheme } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { InvitationPreview } from './InvitationPreview';
import { JoinLayout } from './JoinLayout';

export function SignedInJoin({ code }: { code: string }) {
  const { t } = useTranslation(['invites', 'common']);
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const openChat = useOpenChat();
  const query = useJoinStateQuery(code);
  usePlanCodeRedirect(code, query.error);
  const { mutate: joinChat, isPending: isJoining } = useJoinChat(code);
  const withdrawRequest = useWithdrawRequest();
  const { status, chatId } = query.data ?? {};
  const canJoin = status === 'open' || status === 'needsApproval';

  useEffect(() => {
    if (canJoin && consumeJoinIntent(code)) joinChat();
  }, [canJoin, code, joinChat]);

  useEffect(() => {
    if (status === 'member' && chatId && isFocused) openChat(chatId);
  }, [status, chatId, isFocused, openChat]);

  const footer = canJoin ? (
    <Button label={t(`join.${status}`)} loading={isJoining} onPress={() => joinChat()} />
  ) : (
    <>
      <Button variant="secondary" label={t('common:actions.done')} onPress={navigation.goBack} />
      {status === 'pending' && chatId && (
        <Button
          variant="ghost"
          label={t('requests.withdraw')}
          loading={withdrawRequest.isPending}
          onPress={() => withdrawRequest.mutate(chatId)}
        />
      )}
    </>
  );

  return (
    <JoinLayout
      query={query}
      errorAction={{ label: t('byCode.another'), onPress: () => navigation.popTo('JoinByCode') }}
      footer={footer}
    >
      {({ chat }) => (
        <InvitationPreview chat={chat}>
          {status === 'pending' || status === 'declined' ? <RequestStatus status={status} /> : null}
        </InvitationPreview>
      )}
    </JoinLayout>
  );
}

function RequestStatus({ status }: { status: 'pending' | 'declined' }) {
  const { t } = useTranslation('invites');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.status}>
      <View style={styles.title}>
        {status === 'pending' && <ActivityIndicator aria-hidden color={colors.accentText} />}
        <Text role="heading" variant="heading" align="center" style={styles.titleText}>
          {t(`join.${status}Title`)}
        </Text>
      </View>
      <Text variant="secondary" color="textMuted" align="center">
        {t(`join.${status}Message`)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  status: { gap: spacing.sm },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  titleText: { flexShrink: 1 },
}));
