import { createLogger } from '../utils/logger';
import type { OutboxEntry } from './outbox';

/** The part of AsyncStorage that the outbox uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface OutboxStorage {
  readEntries(): Promise<OutboxEntry[]>;
  writeEntry(entry: OutboxEntry): void;
  removeEntry(clientId: string): void;
  /** Resolves when every earlier write and removal has finished. */
  waitForWrites(): Promise<void>;
}

const FORMAT_VERSION = 1;

const logger = createLogger('outbox');

/** Stores one key per entry, so that two browser tabs never overwrite each other's messages. */
export function createOutboxStorage(storage: KeyValueStorage, userId: string): OutboxStorage {
  const keyPrefix = `emcee.outbox.v${FORMAT_VERSION}.${userId}.`;
  let lastWrite = Promise.resolve();

  // A full disk must not stop a send: the entry is still in memory.
  function enqueueWrite(write: () => Promise<void>): void {
    lastWrite = lastWrite.then(write).catch((error) => logger.error('Write failed', error));
  }

  async function readEntry(key: string): Promise<OutboxEntry[]> {
    try {
      const value = await storage.getItem(key);
      return value === null ? [] : [JSON.parse(value) as OutboxEntry];
    } catch (error) {
      logger.error(`Cannot read ${key}`, error);
      return [];
    }
  }

  return {
    async readEntries() {
      await lastWrite;
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries = (await Promise.all(keys.map(readEntry))).flat();
      return entries.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
    },
    writeEntry: (entry) =>
      enqueueWrite(() => storage.setItem(keyPrefix + entry.clientId, JSON.stringify(entry))),
    removeEntry: (clientId) => enqueueWrite(() => storage.removeItem(keyPrefix + clientId)),
    waitForWrites: () => lastWrite,
  };
}
