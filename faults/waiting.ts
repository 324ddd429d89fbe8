import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '../src/api/ApiError';

/** Covers two expired leases of a reply's job, with a margin for a loaded machine. */
const TIMEOUT_MS = 300_000;
/** In Node, axios reports a response whose body was cut off as `unknown`. */
const RETRYABLE_CODES = new Set(['server_busy', 'unknown']);

const cancellation = new AbortController();

/** Makes every current and later wait reject, so that none keeps the process alive. */
export function cancelWaits(reason: Error): void {
  cancellation.abort(reason);
}

async function waitBeforeRetry(delayMs: number): Promise<void> {
  await sleep(delayMs);
  cancellation.signal.throwIfAborted();
}

/** Repeats `check` until it does not throw. After the timeout, rejects with its last error. */
export async function waitUntilPasses(check: () => unknown, intervalMs = 1000): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await check();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await waitBeforeRetry(intervalMs);
    }
  }
}

/** Repeats `request` for as long as the server is unreachable or busy, as a user would. */
export async function retryRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await request();
    } catch (error) {
      const isTransient =
        error instanceof ApiError && (error.isTransient || RETRYABLE_CODES.has(error.code));
      if (!isTransient || Date.now() > deadline) throw error;
      await waitBeforeRetry(500);
    }
  }
}
