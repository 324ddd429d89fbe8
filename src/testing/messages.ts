import type { Chat, Message } from '../api/messages';

export const CHAT_ID = 'chat-1';

export function buildMember(displayName: string): Chat['members'][number] {
  return {
    id: `user-${displayName.toLowerCase()}`,
    displayName,
    avatarUrl: null,
    role: 'member',
    joinedAt: '2027-01-01T00:00:00Z',
    lastReadSequenceNumber: 0,
  };
}

/** A chat that Sam, the default test user, shares with Noor and Theo. */
export function buildChat(overrides: Partial<Chat> = {}): Chat {
  return {
    id: CHAT_ID,
    name: 'Friday crew',
    roomType: 'general',
    visibility: 'private',
    ownerId: 'user-sam',
    createdAt: '2027-01-01T00:00:00Z',
    threadVersion: 0,
    lastReadSequenceNumber: 0,
    isReadOnly: false,
    isMuted: false,
    pinnedPlanId: null,
    members: ['Sam', 'Noor', 'Theo'].map(buildMember),
    formerMembers: [],
    ...overrides,
  };
}

/** A message from Noor whose id, text and version follow from `sequenceNumber`. */
export function buildMessage(sequenceNumber: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequenceNumber}`,
    chatId: CHAT_ID,
    clientId: null,
    sequenceNumber,
    threadVersion: sequenceNumber,
    authorId: 'user-noor',
    isFromAssistant: false,
    requestedById: null,
    kind: 'text',
    status: 'complete',
    text: `Message ${sequenceNumber}`,
    attachment: null,
    mentionedUserIds: [],
    reactions: [],
    replyTo: null,
    systemEvent: null,
    card: null,
    isDeleted: false,
    createdAt: '2027-01-08T18:00:00Z',
    editedAt: null,
    ...overrides,
  };
}
