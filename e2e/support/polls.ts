import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { TestUser } from './users';

/** User columns for someone who is free from 18:00 to 22:00 every day. */
export const EVERY_EVENING = {
  free_times: Array.from({ length: 7 }, (_, day) => ({ day, start: '18:00', end: '22:00' })),
};

export function createPoll(creator: TestUser, chatId: string, question: string, options: string[]) {
  return creator.api.post('/api/v1/chats/{chat_id}/polls', {
    path: { chat_id: chatId },
    body: { clientId: randomUUID(), question, options, allowsMultiple: false },
  });
}

export function createTimeSearch(creator: TestUser, chatId: string) {
  return creator.api.post('/api/v1/chats/{chat_id}/time-searches', {
    path: { chat_id: chatId },
    body: { clientId: randomUUID() },
  });
}

export async function closePoll(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close poll' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close poll' }).click();
}
