import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from '../../api/client';
import type { Chat } from '../../api/messages';
import { i18n } from '../../i18n';
import { buildChatQueryOptions } from './useChatQuery';

export type ProfilesById = Record<string, Schemas['Profile']>;

const NO_PROFILES: ProfilesById = {};

function selectProfiles(chat: Chat): ProfilesById {
  return Object.fromEntries(
    [...chat.members, ...chat.formerMembers].map(({ id, displayName, avatarUrl }) => [
      id,
      { id, displayName, avatarUrl },
    ]),
  );
}

/** The chat's members and former members. A moved read marker does not change the result. */
export function useChatProfiles(chatId: string): ProfilesById {
  const query = useQuery({
    ...buildChatQueryOptions(chatId),
    select: selectProfiles,
    staleTime: Infinity,
  });
  return query.data ?? NO_PROFILES;
}

export function getProfileName(profiles: ProfilesById, userId: string | null): string {
  return profiles[userId ?? '']?.displayName ?? i18n.t('deletedUser');
}

export function useMemberName(chatId: string): (userId: string | null) => string {
  const profiles = useChatProfiles(chatId);
  return useCallback((userId) => getProfileName(profiles, userId), [profiles]);
}
