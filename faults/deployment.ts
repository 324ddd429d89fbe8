import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

import { cancelWaits } from './waiting';

export const SERVICE_NAMES = [
  'slowWorker',
  'deadlineWorker',
  'scheduler',
  'firstWeb',
  'secondWeb',
  'redis',
  'postgresql',
] as const;

export type ServiceName = (typeof SERVICE_NAMES)[number];
export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

export interface Member {
  userId: string;
  token: string;
}

interface Description {
  webPorts: number[];
  chats: { chatId: string; members: Member[] }[];
}

const LOG_PATH = path.resolve(__dirname, '../.local/faults-server.log');

/** Starts server/tests/faults, whose docstring describes the protocol. */
export async function startDeployment() {
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const child = spawn('poetry', ['run', 'python', '-m', 'tests.faults'], {
    cwd: path.resolve(__dirname, '../server'),
    stdio: ['pipe', 'pipe', openSync(LOG_PATH, 'w')],
  });
  const exit = once(child, 'exit');
  const exitError = new Error(`The deployment exited. Its log is ${LOG_PATH}`);
  child.on('exit', () => cancelWaits(exitError));
  const commands = child.stdin as Writable;
  const lines = createInterface(child.stdout as Readable)[Symbol.asyncIterator]();

  async function readResult(): Promise<unknown> {
    const line = await lines.next();
    if (line.done) throw exitError;
    return JSON.parse(line.value);
  }

  return {
    ...((await readResult()) as Description),
    async runCommand(action: 'stop' | 'start', name: ServiceName): Promise<void> {
      commands.write(`${action} ${name}\n`);
      await readResult();
    },
    async close(): Promise<void> {
      commands.end();
      await exit;
    },
  };
}
