import type { Schemas } from './client';

export type ActionCard = Schemas['ActionCard'];
export type CatchUp = Schemas['CatchUp'];
export type Note = Schemas['Note'];

export const MIN_CATCH_UP_MESSAGE_COUNT = 20;
export const MAX_NOTE_LENGTH = 200;

export const assistantKeys = {
  allNotes: ['notes'],
  allActionCards: ['actionCards'],
  notes: (chatId: string) => ['notes', chatId] as const,
  actionCard: (cardId: string) => ['actionCards', cardId] as const,
};
