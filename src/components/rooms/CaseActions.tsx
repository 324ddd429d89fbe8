import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Case } from '../../api/rooms';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useCaseMutations } from '../../hooks/rooms/useCase';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import { useOutboxEntries } from '../../hooks/thread/useOutbox';
import { useSendMessage } from '../../hooks/thread/useSendMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { Button, type ButtonProps } from '../Button';

interface CaseProps {
  dispute: Case;
}

type CaseButtonProps = CaseProps & Pick<ButtonProps, 'style'>;

/** The buttons of a case that still accepts sides. */
export function CaseActions({ dispute }: CaseProps) {
  const styles = useStyles();
  const userId = useCurrentUserId();
  const { data: chat } = useChatQuery(dispute.chatId);
  const canWithdraw = [dispute.openedById, chat?.ownerId].includes(userId);
  return (
    <View style={styles.actions}>
      {dispute.status === 'ready' && <RulingButton dispute={dispute} />}
      <View style={styles.row}>
        <SideButton dispute={dispute} style={styles.rowButton} />
        {canWithdraw && <WithdrawButton dispute={dispute} style={styles.rowButton} />}
      </View>
    </View>
  );
}

/** Asks with an ordinary message, so the quota, the outbox and Retry all apply. */
export function RulingButton({ dispute }: CaseProps) {
  const { t } = useTranslation('rooms');
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage(dispute.chatId);
  const isRequestQueued = useOutboxEntries(dispute.chatId).some(
    ({ status, content }) => status === 'queued' && content.asksAssistant,
  );
  return (
    <Button
      label={t('case.askRuling')}
      size="small"
      disabled={!isOnline}
      loading={isRequestQueued}
      onPress={() => sendMessage({ text: t('case.rulingRequest'), asksAssistant: true })}
    />
  );
}

export function SideButton({ dispute, style }: CaseButtonProps) {
  const { t } = useTranslation('rooms');
  const navigation = useAppNavigation();
  const userId = useCurrentUserId();
  const ownSide = dispute.sides.find((side) => side.userId === userId);
  const partyLabel = t(ownSide?.statement ? 'case.editSide' : 'case.giveSide');
  return (
    <Button
      label={ownSide ? partyLabel : t('case.addSide')}
      variant={ownSide && !ownSide.statement ? 'primary' : 'secondary'}
      size="small"
      onPress={() =>
        navigation.navigate('CaseSide', { chatId: dispute.chatId, caseId: dispute.id })
      }
      style={style}
    />
  );
}

function WithdrawButton({ dispute, style }: CaseButtonProps) {
  const { t } = useTranslation('rooms');
  const isOnline = useIsOnline();
  const { withdrawCase } = useCaseMutations(dispute.chatId, dispute.id);
  const confirmWithdrawal = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('case.withdrawTitle'),
      message: t('case.withdrawMessage'),
      confirmLabel: t('case.withdraw'),
      destructive: true,
    });
    if (isConfirmed) withdrawCase.mutate();
  };
  return (
    <Button
      label={t('case.withdraw')}
      variant="secondary"
      size="small"
      disabled={!isOnline}
      loading={withdrawCase.isPending}
      onPress={confirmWithdrawal}
      style={style}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  rowButton: { flexGrow: 1 },
}));
