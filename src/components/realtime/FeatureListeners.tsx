import { useAssistantEvents } from '../../hooks/assistant/useAssistantEvents';
import { useGameEvents } from '../../hooks/games/useGameEvents';
import { useRoomEvents } from '../../hooks/rooms/useRoomEvents';

/** Runs the features' hooks that listen for as long as the user is signed in. */
export function FeatureListeners() {
  useAssistantEvents();
  useGameEvents();
  useRoomEvents();
  return null;
}
