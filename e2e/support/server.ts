import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import { SERVER_DIRECTORY, SERVER_LOG_PATH, WEB_EXPORT_DIRECTORY } from './paths';

interface ServerAddresses {
  appUrl: string;
  databaseUrl: string;
  modelUrl: string;
}

/**
 * Starts server/tests/end_to_end and returns the function that stops it. That process stops when
 * its standard input closes, so it also cleans up after Playwright is killed.
 */
export async function startServer(seedDemoData: boolean): Promise<() => Promise<void>> {
  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const options = ['--web-directory', WEB_EXPORT_DIRECTORY, ...(seedDemoData ? ['--seed'] : [])];
  const child = spawn('poetry', ['run', 'python', '-m', 'tests.end_to_end', ...options], {
    cwd: SERVER_DIRECTORY,
    // Its own process group keeps Ctrl-C from interrupting the cleanup.
    detached: true,
    stdio: ['pipe', 'pipe', openSync(SERVER_LOG_PATH, 'w')],
  });
  const exited = once(child, 'exit');

  const lines = createInterface({ input: child.stdout as Readable });
  const [firstLine] = await Promise.race([once(lines, 'line'), exited.then(() => [])]);
  if (firstLine === undefined) {
    throw new Error(`The server failed to start:\n${readFileSync(SERVER_LOG_PATH, 'utf8')}`);
  }
  // Playwright's worker processes inherit the environment.
  process.env.E2E_SERVER_ADDRESSES = firstLine;

  return async () => {
    (child.stdin as Writable).end();
    await exited;
  };
}

export function getServerAddresses(): ServerAddresses {
  if (process.env.E2E_SERVER_ADDRESSES === undefined) {
    throw new Error('getServerAddresses() was called before the global setup started the server');
  }
  return JSON.parse(process.env.E2E_SERVER_ADDRESSES) as ServerAddresses;
}
