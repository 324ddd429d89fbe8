import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import { endSession } from '../../stores/sessionStore';

const SIGN_OUT_TIMEOUT_MS = 4000;

/** Revokes the session on the server if it is reachable, and always ends it on this device. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => api.delete('/api/v1/auth/session', { timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => endSession(),
    meta: { handlesError: true },
  });
}
