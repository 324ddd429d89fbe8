import { useMutation } from '@tanstack/react-query';

import { api, type Schemas } from '../../api/client';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export type LinkCode = Schemas['LinkCode'] & { code: string };

const ROUTE_NAMES = { chat: 'Join', plan: 'PlanInvite', friend: 'FriendLink' } as const;

/** Asks the server whether a typed code belongs to a chat, a plan or a friend. */
export function useIdentifyCode() {
  return useMutation({
    mutationFn: async (code: string): Promise<LinkCode> => {
      const { kind } = await api.get('/api/v1/invites/{code}/kind', { path: { code } });
      return { kind, code };
    },
    meta: { handlesError: true },
  });
}

/** Returns a function that opens the screen that the code's link would open. */
export function useOpenLinkCode(): (linkCode: LinkCode) => void {
  const navigation = useAppNavigation();
  return ({ kind, code }) => navigation.navigate(ROUTE_NAMES[kind], { code });
}
