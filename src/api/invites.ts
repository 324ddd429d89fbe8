import type { Schemas } from './client';

export type InviteLink = Schemas['InviteLink'];
export type ChatPreview = Schemas['ChatPreview'];
export type JoinState = Schemas['JoinState'];

export const inviteKeys = {
  links: (chatId: string) => ['invites', 'links', chatId] as const,
  currentLink: (chatId: string) => ['invites', 'links', chatId, 'current'] as const,
  preview: (code: string) => ['invites', 'preview', code] as const,
  /** The prefix of every query that a change to a join request affects. */
  joining: ['invites', 'joining'],
  joinState: (code: string) => ['invites', 'joining', 'state', code] as const,
  chatRequests: (chatId: string) => ['invites', 'joining', 'chat', chatId] as const,
  ownRequests: ['invites', 'joining', 'own'],
} as const;
