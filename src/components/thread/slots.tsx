// Where other features' components join the thread. Cards are in messageCards.ts and the menu's
// entries in ThreadMenu.tsx.
import type { Chat } from '../../api/messages';
import { ActiveGameBanner } from '../games/ActiveGameBanner';
import { GamesButton } from '../games/GamesButton';
import { JoinRequestsBanner } from '../invites/JoinRequestsBanner';
import { AttachButton } from '../media/AttachButton';
import { VoiceButton } from '../media/VoiceButton';
import { PinnedPlanBanner } from '../plans/PinnedPlanBanner';
import { HeldDraftBanner } from '../rooms/HeldDraftBanner';
import { OpenCaseBanner } from '../rooms/OpenCaseBanner';

interface SlotProps {
  chat: Chat;
}

/** Under the header. Each banner renders nothing unless it applies to `chat`. */
export function ThreadBanners({ chat }: SlotProps) {
  if (chat.isReadOnly) return null;
  return (
    <>
      <PinnedPlanBanner chat={chat} />
      <ActiveGameBanner chat={chat} />
      <JoinRequestsBanner chat={chat} />
      <OpenCaseBanner chat={chat} />
      <HeldDraftBanner chat={chat} />
    </>
  );
}

export function ComposerStartButtons({ chat }: SlotProps) {
  return <AttachButton chat={chat} />;
}

export function ComposerEndButtons({ chat }: SlotProps) {
  return (
    <>
      <GamesButton chat={chat} />
      <VoiceButton chat={chat} />
    </>
  );
}
