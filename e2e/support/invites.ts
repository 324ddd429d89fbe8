import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import type { TestUser } from './users';

export function getInviteLink(member: TestUser, chatId: string) {
  return member.api.put('/api/v1/chats/{chat_id}/invites/current', { path: { chat_id: chatId } });
}

export async function requestToJoin(user: TestUser, code: string): Promise<void> {
  await user.api.post('/api/v1/invites/{code}/join', { path: { code } });
}

export async function sendFriendRequest(sender: TestUser, recipient: TestUser): Promise<void> {
  const { code } = await recipient.api.put('/api/v1/me/friend-link');
  await sender.api.post('/api/v1/friend-links/{code}/request', { path: { code } });
}

export async function createFriendship(user: TestUser, friend: TestUser): Promise<void> {
  await sendFriendRequest(user, friend);
  await friend.api.put('/api/v1/friends/{user_id}', { path: { user_id: user.id } });
}

export function decodeQrCode(pngFile: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(pngFile);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Returns the link in the QR code that the page shows, read from a screenshot. */
export async function scanQrCode(page: Page): Promise<string> {
  await page.getByRole('img', { name: 'QR code of the link' }).waitFor();
  const url = decodeQrCode(await page.screenshot());
  if (url === undefined) throw new Error('The screenshot holds no readable QR code');
  return url;
}
