import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { assistantKeys, type Note } from '../../api/assistant';
import { api, type Schemas } from '../../api/client';

export function useNotesQuery(chatId: string) {
  return useQuery({
    queryKey: assistantKeys.notes(chatId),
    queryFn: ({ signal }) =>
      api.get('/api/v1/chats/{chat_id}/notes', { path: { chat_id: chatId }, signal }),
  });
}

export function useNoteMutations(chatId: string) {
  const queryClient = useQueryClient();
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: assistantKeys.notes(chatId) });
  const addNote = useMutation({
    mutationFn: (body: Schemas['NewNote']) =>
      api.post('/api/v1/chats/{chat_id}/notes', { path: { chat_id: chatId }, body }),
    onSuccess,
  });
  const editNote = useMutation({
    mutationFn: ({ id, text }: Pick<Note, 'id' | 'text'>) =>
      api.put('/api/v1/chats/{chat_id}/notes/{note_id}', {
        path: { chat_id: chatId, note_id: id },
        body: { text },
      }),
    onSuccess,
  });
  const deleteNote = useMutation({
    mutationFn: (noteId: string) =>
      api.delete('/api/v1/chats/{chat_id}/notes/{note_id}', {
        path: { chat_id: chatId, note_id: noteId },
      }),
    onSuccess,
  });
  return { addNote, editNote, deleteNote };
}
