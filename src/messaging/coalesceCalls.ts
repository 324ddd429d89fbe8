/**
 * Runs `task` at most once at a time per key. Calls made during a run cause one more run after
 * it, so every call is followed by a run that started later. Each call resolves after that run.
 */
export function coalesceCalls(
  task: (key: string) => Promise<void>,
  onError: (error: unknown, key: string) => void,
): (key?: string) => Promise<void> {
  const runs = new Map<string, Promise<void>>();
  const requestedKeys = new Set<string>();

  async function runWhileRequested(key: string): Promise<void> {
    while (requestedKeys.delete(key)) await task(key).catch((error) => onError(error, key));
    runs.delete(key);
  }

  return (key = '') => {
    requestedKeys.add(key);
    const run = runs.get(key) ?? runWhileRequested(key);
    runs.set(key, run);
    return run;
  };
}
