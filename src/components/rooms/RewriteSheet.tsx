import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../api/messages';
import { useSuggestedRewrite } from '../../hooks/rooms/useHeatCheck';
import { useOutbox } from '../../hooks/thread/useOutbox';
import type { OutboxEntry } from '../../messaging/outbox';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles, roomAppearances } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface RewriteSheetProps {
  entry: OutboxEntry;
  visible: boolean;
  onClose: () => void;
}

export function RewriteSheet({ entry, visible, onClose }: RewriteSheetProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles();
  const outbox = useOutbox();
  const rewrite = useSuggestedRewrite(entry);
  const [editedText, setEditedText] = useState<string | null>(null);
  const { clientId, content } = entry;
  const draft = content.text ?? '';

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  const sendText = (text: string) => {
    const replacement = { text, rewrittenFrom: content.rewrittenFrom ?? draft };
    outbox.update(clientId, {
      // The author's own edit is a new draft, so it is checked too.
      status: text === draft || text === rewrite ? 'queued' : 'checking',
      content: text === draft ? content : { ...content, ...replacement },
    });
  };
  const confirmDiscard = async () => {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('heatCheck.discardTitle'),
      message: t('heatCheck.privacy'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) outbox.remove(clientId);
  };

  const choiceButtons = (
    <>
      {rewrite && <Button label={t('heatCheck.use')} onPress={() => sendText(rewrite)} />}
      <View style={styles.buttonRow}>
        <Button
          label={t('heatCheck.edit')}
          variant={rewrite ? 'secondary' : 'primary'}
          onPress={() => setEditedText(rewrite ?? draft)}
          style={styles.rowButton}
        />
        <Button
          label={t('heatCheck.sendOriginal')}
          variant="secondary"
          onPress={() => sendText(draft)}
          style={styles.rowButton}
        />
      </View>
      <Button label={t('heatCheck.discard')} variant="ghost" onPress={confirmDiscard} />
    </>
  );
  const editorButtons = editedText !== null && (
    <View style={styles.buttonRow}>
      <Button
        label={t('common:actions.back')}
        variant="secondary"
        onPress={() => setEditedText(null)}
        style={styles.rowButton}
      />
      <Button
        label={t('heatCheck.send')}
        disabled={editedText.trim() === ''}
        onPress={() => sendText(editedText.trim())}
        style={styles.rowButton}
      />
    </View>
  );

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      caption={t('heatCheck.caption')}
      title={t(rewrite ? 'heatCheck.title' : 'heatCheck.titleWithoutRewrite')}
      footer={editorButtons || choiceButtons}
    >
      {editedText === null ? (
        <DraftComparison draft={draft} rewrite={rewrite} />
      ) : (
        <TextField
          autoFocus
          multiline
          label={t('heatCheck.editLabel')}
          maxLength={MAX_MESSAGE_LENGTH}
          value={editedText}
          onChangeText={setEditedText}
        />
      )}
      <Text variant="caption" color="textMuted">
        {t('heatCheck.privacy')}
      </Text>
    </Sheet>
  );
}

function DraftComparison({ draft, rewrite }: { draft: string; rewrite: string | null }) {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  return (
    <>
      <Card style={styles.version}>
        <Text variant="overline" color="textMuted">
          {t('heatCheck.original')}
        </Text>
        <Text variant="message">{draft}</Text>
      </Card>
      {rewrite && (
        <Card tint={roomAppearances.coparenting.tint} style={styles.version}>
          <Text variant="overline" color="onTint">
            {t('heatCheck.rewrite')}
          </Text>
          <Text color="onTint">{rewrite}</Text>
        </Card>
      )}
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  version: { gap: spacing.xs, borderRadius: radii.md },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, flexShrink: 1 },
}));
