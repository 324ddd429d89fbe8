import { useEffect, useRef, useState } from 'react';

import { useServerEvent } from '../realtime/useServerEvent';
import { useSocket } from '../realtime/useSocket';

const ANNOUNCE_INTERVAL_MS = 3000;
/** Longer than the interval, so that continuous typing shows without a break. */
const TYPING_TIMEOUT_MS = 5000;

/** Returns the function to call on each keystroke; it emits at most once per interval. */
export function useTypingAnnouncement(chatId: string): () => void {
  const socket = useSocket();
  const lastAnnouncedAtMs = useRef(0);
  return () => {
    if (Date.now() - lastAnnouncedAtMs.current < ANNOUNCE_INTERVAL_MS) return;
    lastAnnouncedAtMs.current = Date.now();
    socket.emit('typing:start', { chatId });
  };
}

export function useTypingUserIds(chatId: string): string[] {
  const [expiryByUserId, setExpiryByUserId] = useState<Record<string, number>>({});

  useServerEvent('typing:update', (event) => {
    if (event.chatId !== chatId) return;
    const expiresAtMs = Date.now() + TYPING_TIMEOUT_MS;
    setExpiryByUserId((expiries) => ({ ...expiries, [event.userId]: expiresAtMs }));
  });
  useServerEvent('message:new', (message) => {
    if (message.chatId !== chatId || !message.authorId || !expiryByUserId[message.authorId]) return;
    setExpiryByUserId((expiries) => filterEntries(expiries, (id) => id !== message.authorId));
  });

  useEffect(() => {
    const nextExpiryMs = Math.min(...Object.values(expiryByUserId));
    if (nextExpiryMs === Infinity) return;
    const timer = setTimeout(
      () => setExpiryByUserId((expiries) => filterEntries(expiries, (_, ms) => ms > nextExpiryMs)),
      nextExpiryMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [expiryByUserId]);

  return Object.keys(expiryByUserId);
}

function filterEntries(
  expiries: Record<string, number>,
  shouldKeep: (userId: string, expiresAtMs: number) => boolean,
): Record<string, number> {
  return Object.fromEntries(Object.entries(expiries).filter((entry) => shouldKeep(...entry)));
}
