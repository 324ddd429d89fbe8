import { useQueryClient } from '@tanstack/react-query';

import { friendKeys } from '../../api/friends';
import { inviteKeys } from '../../api/invites';
import { useInvalidateOnConnect } from '../realtime/useInvalidateOnConnect';
import { useServerEvent } from '../realtime/useServerEvent';
import { useRefreshJoining } from './useJoining';

/** Keeps links, join requests and friend requests current, also after a lost connection. */
export function useInviteEvents(): void {
  const queryClient = useQueryClient();

  useServerEvent('joinRequest:update', useRefreshJoining());
  useServerEvent('friends:update', () => {
    void queryClient.invalidateQueries({ queryKey: friendKeys.overview });
  });
  // A new member uses a link, and a change of visibility revokes it.
  useServerEvent('chat:update', ({ chatId }) => {
    void queryClient.invalidateQueries({ queryKey: inviteKeys.links(chatId) });
  });

  useInvalidateOnConnect(inviteKeys.joining);
  useInvalidateOnConnect(friendKeys.overview);
}
