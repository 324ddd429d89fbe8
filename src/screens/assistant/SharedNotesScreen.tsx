import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../api/assistant';
import { NoteCard } from '../../components/assistant/NoteCard';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useNoteMutations, useNotesQuery } from '../../hooks/assistant/useNotes';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { createStyles, radii } from '../../theme';

export function SharedNotesScreen({ route }: ScreenProps<'SharedNotes'>) {
  const { chatId } = route.params;
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { data: chat } = useChatQuery(chatId);
  const notesQuery = useNotesQuery(chatId);
  return (
    <Screen
      header={<StackHeader title={t('notes.title')} subtitle={chat?.name} />}
      footer={notesQuery.data && <NewNoteField chatId={chatId} />}
      onRefresh={notesQuery.refetch}
    >
      <QueryState query={notesQuery} skeleton={<NotesSkeleton />}>
        {(notes) =>
          notes.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title={t('notes.emptyTitle')}
              message={t('notes.emptyMessage')}
            />
          ) : (
            <>
              <Text variant="secondary" color="textMuted">
                {t('notes.intro')}
              </Text>
              <View style={styles.notes}>
                {notes.map((note) => (
                  <NoteCard key={note.id} chatId={chatId} note={note} />
                ))}
              </View>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function NotesSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.notes}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={72} radius={radii.md} />
      ))}
    </SkeletonGroup>
  );
}

const createEmptyNote = () => ({ clientId: randomUUID(), text: '' });

function NewNoteField({ chatId }: { chatId: string }) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const { addNote } = useNoteMutations(chatId);
  const [note, setNote] = useState(createEmptyNote);
  const hasText = note.text.trim() !== '';
  const canSubmit = hasText && isOnline && !addNote.isPending;
  useDiscardConfirmation(hasText);

  const submitNote = () => {
    if (canSubmit) addNote.mutate(note, { onSuccess: () => setNote(createEmptyNote()) });
  };

  return (
    <TextField
      label={t('notes.newLabel')}
      placeholder={t('notes.placeholder')}
      maxLength={MAX_NOTE_LENGTH}
      returnKeyType="done"
      value={note.text}
      onChangeText={(text) => setNote({ ...note, text })}
      onSubmitEditing={submitNote}
      trailing={
        <IconButton
          icon="add"
          variant="inverse"
          size={32}
          label={t('notes.add')}
          disabled={!canSubmit}
          onPress={submitNote}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ notes: { gap: spacing.sm } }));
