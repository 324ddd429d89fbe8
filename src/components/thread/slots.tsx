// Where other features' components join the thread. Cards are in messageCards.ts and the menu's
// entries in ThreadMenu.tsx.
import type { Chat } from '../../api/messages';

interface SlotProps {
  chat: Chat;
}

/** Under the header. Each banner renders nothing unless it applies to `chat`. */
export function ThreadBanners(_props: SlotProps) {
  return null;
}

export function ComposerStartButtons(_props: SlotProps) {
  return null;
}

export function ComposerEndButtons(_props: SlotProps) {
  return null;
}
