import { useQueryClient } from '@tanstack/react-query';

import { assistantKeys } from '../../api/assistant';
import { openUpgradeSheet } from '../../stores/upgradeSheetStore';
import { useInvalidateOnConnect } from '../realtime/useInvalidateOnConnect';
import { useServerEvent } from '../realtime/useServerEvent';

export function useAssistantEvents(): void {
  const queryClient = useQueryClient();
  useInvalidateOnConnect(assistantKeys.allNotes);
  useInvalidateOnConnect(assistantKeys.allActionCards);
  useServerEvent('quota:exceeded', openUpgradeSheet);
  useServerEvent('actionCard:update', (card) => {
    queryClient.setQueryData(assistantKeys.actionCard(card.id), card);
  });
  useServerEvent('notes:update', ({ chatId }) => {
    void queryClient.invalidateQueries({ queryKey: assistantKeys.notes(chatId) });
  });
}
