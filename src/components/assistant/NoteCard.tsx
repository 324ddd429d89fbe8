import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH, type Note } from '../../api/assistant';
import { useNoteMutations } from '../../hooks/assistant/useNotes';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextField } from '../TextField';

interface NoteProps {
  chatId: string;
  note: Note;
}

export function NoteCard({ chatId, note }: NoteProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const getName = useMemberName(chatId);
  const { deleteNote } = useNoteMutations(chatId);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) {
    return <NoteEditor chatId={chatId} note={note} onClose={() => setIsEditing(false)} />;
  }

  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('notes.removeTitle'),
      message: note.text,
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (isConfirmed) deleteNote.mutate(note.id);
  };
  const buttonProps = { iconSize: 19, color: 'textMuted', disabled: !isOnline } as const;

  return (
    <Card style={styles.note}>
      <View style={styles.texts}>
        <Text>{note.text}</Text>
        <Text variant="caption" color="textMuted">
          {getName(note.authorId)} · {formatShortDate(note.createdAt)}
        </Text>
      </View>
      <IconButton
        {...buttonProps}
        icon="create-outline"
        label={t('notes.edit', { text: note.text })}
        onPress={() => setIsEditing(true)}
      />
      <IconButton
        {...buttonProps}
        icon="trash-outline"
        label={t('notes.remove', { text: note.text })}
        onPress={confirmRemoval}
      />
    </Card>
  );
}

function NoteEditor({ chatId, note, onClose }: NoteProps & { onClose: () => void }) {
  const { t } = useTranslation(['assistant', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { editNote } = useNoteMutations(chatId);
  const [text, setText] = useState(note.text);
  useDiscardConfirmation(text !== note.text);
  return (
    <Card style={styles.editor}>
      <TextField
        autoFocus
        multiline
        hideLabel
        label={t('notes.editLabel')}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <View style={styles.buttons}>
        <Button
          label={t('common:actions.cancel')}
          variant="secondary"
          size="small"
          onPress={onClose}
        />
        <Button
          label={t('common:actions.save')}
          size="small"
          disabled={!isOnline || text.trim() === ''}
          loading={editNote.isPending}
          onPress={() => editNote.mutate({ id: note.id, text }, { onSuccess: onClose })}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  texts: { flex: 1, gap: 2 },
  editor: { gap: spacing.sm },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
}));
