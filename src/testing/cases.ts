import type { Case } from '../api/rooms';
import { CHAT_ID } from './messages';

export const CASE_URL = `/api/v1/chats/${CHAT_ID}/cases/case-1`;

/** A case in which Sam, the default test user, and Noor have given their sides. */
export function buildCase(): Case {
  return {
    id: 'case-1',
    chatId: CHAT_ID,
    status: 'ready',
    question: 'Who does the dishes?',
    openedById: 'user-sam',
    sides: [
      { userId: 'user-sam', statement: 'I cooked.' },
      { userId: 'user-noor', statement: 'He used eleven pans.' },
    ],
  };
}
