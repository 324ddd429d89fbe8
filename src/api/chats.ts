import type { Schemas } from './client';

export type RoomType = Schemas['Chat']['roomType'];
export type Visibility = Schemas['Chat']['visibility'];
export type Member = Schemas['Member'];
export type Profile = Schemas['Profile'];

export const MAX_CHAT_NAME_LENGTH = 60;

/** In the order in which the pickers show them. */
export const ROOM_TYPES = [
  'general',
  'friends',
  'settle',
  'relationships',
  'coparenting',
  'parenting',
] as const satisfies RoomType[];

const SENSITIVE_ROOM_TYPES: RoomType[] = ['relationships', 'coparenting', 'settle'];

export function getDefaultVisibility(roomType: RoomType): Visibility {
  return SENSITIVE_ROOM_TYPES.includes(roomType) ? 'private' : 'public';
}
