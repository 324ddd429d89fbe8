import { useGameEvents } from '../../hooks/games/useGameEvents';

/** Runs the features' hooks that listen for as long as the user is signed in. */
export function FeatureListeners() {
  useGameEvents();
  return null;
}
