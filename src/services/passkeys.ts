import { create, get, isSupported } from 'react-native-passkeys';

import { ApiError } from '../api/ApiError';

type Json = Record<string, unknown>;

// The browser reports a dismissed prompt as NotAllowedError; iOS and Android as UserCancelled.
const CANCELLATION_PATTERN = /NotAllowedError|cancel+ed/i;
const DUPLICATE_PATTERN = /InvalidStateError/;

export const arePasskeysSupported = isSupported;

/** Runs the system's passkey prompt. Resolves to null if the user dismisses it. */
async function runPrompt(showPrompt: () => Promise<object | null>): Promise<Json | null> {
  try {
    const credential = await showPrompt();
    return credential && { ...credential };
  } catch (error) {
    const message = String(error);
    if (CANCELLATION_PATTERN.test(message)) return null;
    throw new ApiError({
      code: DUPLICATE_PATTERN.test(message) ? 'passkey_exists' : 'passkey_failed',
      message,
    });
  }
}

export function createPasskey(options: Json): Promise<Json | null> {
  return runPrompt(() => create(options as Parameters<typeof create>[0]));
}

export function signWithPasskey(options: Json): Promise<Json | null> {
  return runPrompt(() => get(options as Parameters<typeof get>[0]));
}
