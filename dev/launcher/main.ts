// `npm run dev`: prepares the database, then runs the server, Celery and Expo until one exits.

import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { resolveAddresses, SetupError, type Addresses } from './addresses';
import { buildCommands, ROOT_DIRECTORY, SERVER_DIRECTORY } from './commands';

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');
const KILL_TIMEOUT_MS = 8000;

function buildEnvironment({ host, apiPort, appPort }: Addresses) {
  const origins = [...new Set([host, 'localhost', '127.0.0.1'])].flatMap((originHost) => [
    `http://${originHost}:${appPort}`,
    // React Native sends the server's own address as the origin of a WebSocket.
    `http://${originHost}:${apiPort}`,
  ]);
  return {
    PUBLIC_URL: `http://${host}:${appPort}`,
    ALLOWED_ORIGINS: origins.join(','),
    REDIS_PREFIX: process.env.REDIS_PREFIX || 'emcee-development',
    PYTHONUNBUFFERED: '1',
    EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    // Lazily bundled screens would be requested by paths outside the dev/ project root.
    EXPO_NO_METRO_LAZY: '1',
    // A development build needs no Expo account, so Expo CLI needs no network.
    EXPO_OFFLINE: '1',
  };
}

/** Returns whether `dev.prepare` succeeded. It prints the test logins, or its own error. */
function prepareDatabase(): boolean {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv'))) {
    throw new SetupError('The server’s packages are missing. Run `poetry install` in server/.');
  }
  const { error, status } = spawnSync('poetry', ['run', 'python', '-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) throw new SetupError(`Cannot run Poetry; check that it is on PATH: ${error.message}`);
  return status === 0;
}

/** Returns whether every step and process ended without an error. */
async function runDevelopmentStack(): Promise<boolean> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const addresses = await resolveAddresses(values.lan);
  const environment = buildEnvironment(addresses);
  Object.assign(process.env, environment);

  if (!prepareDatabase()) return false;
  console.log(`App: ${environment.PUBLIC_URL}`);
  console.log(`API: ${environment.EXPO_PUBLIC_API_URL}`);
  if (values.lan) console.log('Anyone on this network can use the test logins.');
  console.log('Sign-in codes are printed here. Ctrl-C stops everything.\n');

  const { result } = concurrently(buildCommands(addresses, values.lan), {
    prefix: 'name',
    prefixColors: 'auto',
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    successCondition: 'first',
  });
  return result.then(
    () => true,
    () => false,
  );
}

runDevelopmentStack().then(
  (hasSucceeded) => process.exit(hasSucceeded ? 0 : 1),
  (error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  },
);
