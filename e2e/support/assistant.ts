import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { sendMessage } from './chats';
import { runSql } from './database';
import { addModelRule, type ModelRule } from './model';
import { addHistory, sendText } from './thread';
import type { TestUser } from './users';

export async function askHost(page: Page, text: string): Promise<void> {
  await page.getByRole('checkbox', { name: 'Ask AI' }).check();
  await sendText(page, text);
}

/**
 * Sends `text` to the host, which answers by `rule`. The marker is a shared note, so that it does
 * not show in the thread.
 */
export async function askHostWithRule(
  author: TestUser,
  chatId: string,
  text: string,
  rule: Omit<ModelRule, 'marker'>,
): Promise<void> {
  const marker = randomUUID();
  await addModelRule({ ...rule, marker });
  await author.api.post('/api/v1/chats/{chat_id}/notes', {
    path: { chat_id: chatId },
    body: { clientId: marker, text: marker },
  });
  await sendMessage(author, chatId, text, { asksAssistant: true });
}

export async function addUnreadMessages(
  chatId: string,
  author: TestUser,
  reader: TestUser,
  count: number,
): Promise<void> {
  await addHistory(chatId, author, count);
  await runSql(
    'UPDATE memberships SET last_read_sequence_number = 0 WHERE chat_id = $1 AND user_id = $2',
    [chatId, reader.id],
  );
}

export async function exhaustReplyQuota(user: TestUser): Promise<void> {
  await runSql(
    `INSERT INTO usages (user_id, quota, period_start, used_count)
     VALUES ($1, 'aiReplies', (now() AT TIME ZONE 'UTC')::date, 30)`,
    [user.id],
  );
}

export function buildToolCallRule(reply: string, name: string, toolArguments: object) {
  return { reply, tool_calls: [{ name, arguments: toolArguments }] };
}

/** Returns 19:30 three days from now, as the model writes a local time. */
export function getDinnerTime(): string {
  return `${new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10)}T19:30:00`;
}
