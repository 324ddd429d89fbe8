import type { Locator, Page } from '@playwright/test';

import { runSql } from './database';
import type { TestUser } from './users';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** The thread's rows that contain an element whose whole text is `text`. */
export function findRow(page: Page, text: string): Locator {
  return page
    .getByRole('list', { name: 'Messages' })
    .getByRole('listitem')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export async function openMessageActions(page: Page, text: string): Promise<void> {
  await findRow(page, text).getByText(text, { exact: true }).click({ delay: 600 });
}

/** Fills an empty chat with "Note 1" to "Note <count>" from `author`, already read by everyone. */
export async function addHistory(chatId: string, author: TestUser, count: number): Promise<void> {
  await runSql(
    `WITH inserted_messages AS (
       INSERT INTO messages (id, chat_id, sequence_number, thread_version, author_id, kind, status,
                             text, mentioned_user_ids, is_from_assistant, created_at)
       SELECT gen_random_uuid(), $1, n, n, $2, 'text', 'complete', 'Note ' || n, '{}', false,
              now() - ($3 - n) * interval '1 minute'
       FROM generate_series(1, $3::int) AS n
     ), read_memberships AS (
       UPDATE memberships SET last_read_sequence_number = $3 WHERE chat_id = $1
     )
     UPDATE chats SET thread_version = $3, last_sequence_number = $3, last_message_at = now()
     WHERE id = $1`,
    [chatId, author.id, count],
  );
}
