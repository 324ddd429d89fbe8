import { useQueryClient } from '@tanstack/react-query';

import { roomKeys } from '../../api/rooms';
import { useInvalidateOnConnect } from '../realtime/useInvalidateOnConnect';
import { useServerEvent } from '../realtime/useServerEvent';
import { useHeatChecks } from './useHeatCheck';

export function useRoomEvents(): void {
  const queryClient = useQueryClient();
  useHeatChecks();
  useInvalidateOnConnect(roomKeys.allCases);
  useServerEvent('case:update', ({ chatId }) => {
    void queryClient.invalidateQueries({ queryKey: roomKeys.cases(chatId) });
  });
  useServerEvent('rewrite:new', ({ chatId }) => {
    void queryClient.invalidateQueries({ queryKey: roomKeys.rewrites(chatId) });
  });
}
