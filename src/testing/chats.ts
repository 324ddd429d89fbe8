import type { Schemas } from '../api/client';
import type { InviteLink } from '../api/invites';
import type { ChatSummary } from '../api/messages';
import { buildChat } from './messages';

export function buildChatSummary(overrides: Partial<ChatSummary> = {}): ChatSummary {
  return {
    ...buildChat(),
    lastMessage: null,
    lastAuthorName: null,
    lastActivityAt: '2027-01-01T00:00:00Z',
    unreadCount: 0,
    joinRequestCount: 0,
    ...overrides,
  };
}

export function buildInviteLink(overrides: Partial<InviteLink> = {}): InviteLink {
  return {
    id: 'invite-1',
    code: 'K7QM2XWD',
    url: 'https://emcee.test/join/K7QM2XWD',
    createdById: 'user-sam',
    expiresAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
    maxUses: 200,
    useCount: 0,
    ...overrides,
  };
}

export function buildFriendOverview(
  overrides: Partial<Schemas['FriendOverview']> = {},
): Schemas['FriendOverview'] {
  return {
    friends: [],
    incomingRequests: [],
    outgoingRequests: [],
    blockedUsers: [],
    ...overrides,
  };
}
