// Checks the exports in `phones/` and `web/` of the given directory, which need source maps.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|jest|src\/testing)\//;
const FIRST_THREAD_SOURCES = [
  '/src/screens/chats/ChatsScreen.tsx',
  '/src/screens/thread/ThreadScreen.tsx',
];
const FIRST_THREAD_BUDGET_BYTES = 600_000;
const USED_FONT_PATTERN = /^(Lexend_|Ionicons)/;

const bundlesDirectory = process.argv[2] ?? '.local/bundles';
const webDirectory = path.join(bundlesDirectory, 'web');

function listScriptPaths(platform: string): string[] {
  const exportName = platform === 'web' ? 'web' : 'phones';
  const directory = path.join(bundlesDirectory, exportName, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => !fileName.endsWith('.map'))
    .map((fileName) => path.join(directory, fileName));
}

function readSourcePaths(scriptPath: string): string[] {
  return (JSON.parse(readFileSync(`${scriptPath}.map`, 'utf8')) as { sources: string[] }).sources;
}

function checkSources(platform: string): void {
  const sourcePaths = listScriptPaths(platform).flatMap(readSourcePaths);
  if (!sourcePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source maps do not list /src/App.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}

/** Counts the scripts of index.html, and the chunks that hold the chats list and the thread. */
function checkFirstThreadSize(): void {
  const html = readFileSync(path.join(webDirectory, 'index.html'), 'utf8');
  const byteCount = listScriptPaths('web')
    .filter(
      (scriptPath) =>
        html.includes(path.basename(scriptPath)) ||
        readSourcePaths(scriptPath).some((source) => FIRST_THREAD_SOURCES.includes(source)),
    )
    .reduce((sum, scriptPath) => sum + gzipSync(readFileSync(scriptPath)).length, 0);
  const summary = `${byteCount} of ${FIRST_THREAD_BUDGET_BYTES} gzipped bytes before the first thread`;
  if (byteCount > FIRST_THREAD_BUDGET_BYTES) {
    throw new Error(`The web app loads ${summary}. See "Start-up size" in docs/design.md`);
  }
  console.log(`web: ${summary}`);
}

function checkFonts(): void {
  const unusedFonts = readdirSync(webDirectory, { recursive: true, encoding: 'utf8' })
    .map((filePath) => path.basename(filePath))
    .filter((fileName) => /\.[ot]tf$/.test(fileName) && !USED_FONT_PATTERN.test(fileName));
  if (unusedFonts.length > 0) throw new Error(`The web export contains ${unusedFonts.join(', ')}`);
}

['android', 'ios', 'web'].forEach(checkSources);
checkFirstThreadSize();
checkFonts();
