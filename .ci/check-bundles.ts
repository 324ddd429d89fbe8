// Reads the source maps that `expo export --source-maps` wrote to the given directory, and fails
// unless each platform's bundle contains the app and nothing from development or test directories.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios', 'web'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|jest|src\/testing)\//;

function readSourcePaths(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

const exportDirectory = process.argv[2] ?? 'dist';

for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(path.join(exportDirectory, '_expo/static/js', platform));
  if (!sourcePaths.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source maps do not list /src/App.tsx`);
  }
  const forbiddenPaths = sourcePaths.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
}
