import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOutbox } from '../../hooks/thread/useOutbox';
import { useLoadedMessage } from '../../hooks/thread/useThreadQuery';
import { translateServerKey } from '../../i18n';
import type { OutboxEntry } from '../../messaging/outbox';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { Chip } from '../Chip';
import { UnsentAttachment } from '../media/UnsentAttachment';
import { Bubble } from './Bubble';
import { DeliveryStatus } from './DeliveryStatus';
import { useMessageStyles } from './MemberMessage';
import type { RowLayout } from './threadRows';

/** The user's own message, for as long as it is in the outbox. */
export function UnsentMessage({ entry, layout }: { entry: OutboxEntry; layout: RowLayout }) {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const quote = useLoadedMessage(entry.chatId, entry.quote?.id) ?? entry.quote;
  const { ownColumn } = useMessageStyles();
  return (
    <View style={styles.row}>
      <View style={ownColumn}>
        <UnsentAttachment entry={entry} />
        <Bubble
          isOwn
          messageKey={entry.clientId}
          text={entry.content.text ?? ''}
          quote={quote}
          startsGroup={layout.startsGroup}
        />
        {entry.status === 'failed' ? (
          <FailureActions entry={entry} />
        ) : (
          <DeliveryStatus
            icon="time-outline"
            text={t(entry.status === 'held' ? 'message.held' : 'message.sending')}
          />
        )}
      </View>
    </View>
  );
}

function FailureActions({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation(['thread', 'common']);
  const styles = useStyles();
  const outbox = useOutbox();
  // The server deletes an upload that stays unsent, so a retry starts with the file.
  const retryStatus = entry.upload ? 'uploading' : 'queued';
  const reason = translateServerKey(`errors.${entry.errorCode}`);

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('actions.deleteTitle'),
      message: t('actions.discardMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) outbox.remove(entry.clientId);
  }

  return (
    <>
      <DeliveryStatus
        icon="alert-circle"
        color="danger"
        text={reason ? `${t('message.notSent')} · ${reason}` : t('message.notSent')}
      />
      <View style={styles.actions}>
        <Chip
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() =>
            outbox.update(entry.clientId, { status: retryStatus, errorCode: undefined })
          }
        />
        <Chip
          icon="trash-outline"
          tone="danger"
          label={t('common:actions.delete')}
          onPress={() => void deleteEntry()}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 1.5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
