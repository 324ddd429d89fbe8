import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import { saveTextFile } from '../../services/textFiles';

export function useExportRecord(chatId: string) {
  return useMutation({
    mutationFn: async () => {
      const record = await api.get('/api/v1/chats/{chat_id}/record', { path: { chat_id: chatId } });
      await saveTextFile(record.fileName, record.text, 'text/plain');
    },
  });
}
