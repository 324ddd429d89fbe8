import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { useChatRequestsQuery, useDecideRequest } from '../../hooks/invites/useJoining';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { createStyles } from '../../theme';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { RequestRow } from './RequestRow';

/** The pending join requests of a chat that the user owns, or nothing. */
export function JoinRequestList({ chatId }: { chatId: string }) {
  const { t } = useTranslation('invites');
  const styles = useStyles();
  const requests = useChatRequestsQuery(chatId).data?.requests ?? [];
  if (requests.length === 0) return null;
  return (
    <>
      <SectionLabel inset>{t('requests.title')}</SectionLabel>
      {requests.map((request) => (
        <JoinRequestRow key={request.user.id} chatId={chatId} request={request} />
      ))}
      <Text variant="caption" color="textMuted" style={styles.notice}>
        {t('historyNotice')}
      </Text>
    </>
  );
}

function JoinRequestRow({ chatId, request }: { chatId: string; request: Schemas['JoinRequest'] }) {
  const { t } = useTranslation('invites');
  const getName = useMemberName(chatId);
  const { user, invitedById } = request;
  const decideRequest = useDecideRequest(chatId, user.id);
  return (
    <RequestRow
      person={user}
      subtitle={
        invitedById ? t('requests.invitedBy', { name: getName(invitedById) }) : t('requests.byLink')
      }
      acceptLabel={t('requests.approve')}
      acceptAccessibleLabel={t('requests.approveName', { name: user.displayName })}
      isPending={decideRequest.isPending}
      onDecide={decideRequest.mutate}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
}));
