import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { chatKeys } from '../../api/chatKeys';
import { friendKeys } from '../../api/friends';
import { inviteKeys } from '../../api/invites';
import { useIsConnected } from '../realtime/useIsConnected';
import { useServerEvent } from '../realtime/useServerEvent';
import { useRefreshJoining } from './useJoining';

/** Keeps links, join requests and friend requests current, also after a lost connection. */
export function useInviteEvents(): void {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();

  useServerEvent('joinRequest:update', useRefreshJoining());
  useServerEvent('friends:update', () => {
    void queryClient.invalidateQueries({ queryKey: friendKeys.overview });
  });
  // A new member uses a link, and a change of visibility revokes it.
  useServerEvent('chat:update', ({ chatId }) => {
    void queryClient.invalidateQueries({ queryKey: inviteKeys.links(chatId) });
  });

  useEffect(() => {
    if (!isConnected) return;
    for (const queryKey of [inviteKeys.joining, friendKeys.overview, chatKeys.list]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }, [isConnected, queryClient]);
}
