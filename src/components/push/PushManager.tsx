import { usePushNavigation } from '../../hooks/push/usePushNavigation';
import { usePushPrompt } from '../../hooks/push/usePushPrompt';
import { usePushRegistration } from '../../hooks/push/usePushRegistration';

/** Handles pushes for as long as a user is signed in. It renders nothing. */
export function PushManager() {
  usePushRegistration();
  usePushNavigation();
  usePushPrompt();
  return null;
}
