import { useQueryClient } from '@tanstack/react-query';

import { roomKeys } from '../../api/rooms';
import { useServerEvent } from '../realtime/useServerEvent';
import { useHeatChecks } from './useHeatCheck';

export function useRoomEvents(): void {
  const queryClient = useQueryClient();
  useHeatChecks();
  useServerEvent('case:update', ({ chatId }) => {
    void queryClient.invalidateQueries({ queryKey: roomKeys.cases(chatId) });
  });
  useServerEvent('rewrite:new', ({ chatId }) => {
    void queryClient.invalidateQueries({ queryKey: roomKeys.rewrites(chatId) });
  });
}
