import { execFile, execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY, WEB_EXPORT_DIRECTORY } from './paths';

const SOURCE_HASH_PATH = `${WEB_EXPORT_DIRECTORY}.sha256`;

const SOURCE_PATHSPECS = [
  'app.config.ts',
  'assets',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
  'modules',
  'package-lock.json',
  'public',
  'src',
  ':!*.test.*',
  ':!src/api/schema.ts',
  ':!src/testing',
];

function hashSources(): string {
  const fileNames = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...SOURCE_PATHSPECS],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  ).split('\0');
  const hash = createHash('sha256');
  for (const fileName of fileNames.filter(Boolean).sort()) {
    const filePath = path.join(ROOT_DIRECTORY, fileName);
    // Git lists a deleted file until the deletion is staged.
    if (existsSync(filePath)) hash.update(fileName).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the production entry for the web, unless the last export has the same sources. */
export async function exportWebApp(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;

  console.log('Exporting the web app');
  rmSync(SOURCE_HASH_PATH, { force: true });
  await promisify(execFile)(
    'npm',
    ['run', 'export:web', '--', '--output-dir', WEB_EXPORT_DIRECTORY],
    {
      cwd: ROOT_DIRECTORY,
      // Without an API address the web app calls its own origin, so the export fits any port.
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: undefined,
        EXPO_NO_DOTENV: '1',
        EXPO_OFFLINE: '1',
      },
    },
  );
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
