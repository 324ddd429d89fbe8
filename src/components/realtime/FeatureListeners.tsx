import { useAssistantEvents } from '../../hooks/assistant/useAssistantEvents';
import { useHostModeSync } from '../../hooks/gameNight/useHostModeSync';
import { useGameEvents } from '../../hooks/games/useGameEvents';
import { useInviteEvents } from '../../hooks/invites/useInviteEvents';
import { useUploader } from '../../hooks/media/useUploader';
import { usePlanEvents } from '../../hooks/plans/usePlanEvents';
import { usePollEvents } from '../../hooks/polls/usePoll';
import { useRoomEvents } from '../../hooks/rooms/useRoomEvents';

/** Runs the features' hooks that listen for as long as the user is signed in. */
export function FeatureListeners() {
  useAssistantEvents();
  useGameEvents();
  useHostModeSync();
  useInviteEvents();
  usePlanEvents();
  usePollEvents();
  useRoomEvents();
  useUploader();
  return null;
}
