import type { ConcurrentlyCommandInput } from 'concurrently';
import path from 'node:path';

import type { Addresses } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const CELERY = 'celery --app dev.worker:celery_app --quiet';

function buildServerCommand(name: string, command: string): ConcurrentlyCommandInput {
  return { name, command: `exec poetry run ${command}`, cwd: SERVER_DIRECTORY };
}

function buildWorkerCommand(queue: string): ConcurrentlyCommandInput {
  return buildServerCommand(
    queue,
    `${CELERY} worker --queues "$REDIS_PREFIX.${queue}" --pool threads --concurrency 8 --without-gossip --without-mingle`,
  );
}

export function buildCommands(addresses: Addresses, isLan: boolean): ConcurrentlyCommandInput[] {
  const { bindHost, apiPort, appPort } = addresses;
  return [
    buildServerCommand(
      'server',
      `gunicorn --bind ${bindHost}:${apiPort} --reload --log-level warning dev.wsgi:app`,
    ),
    buildServerCommand('beat', `${CELERY} beat --schedule ../.local/beat-schedule`),
    buildWorkerCommand('deadlines'),
    buildWorkerCommand('slow'),
    {
      name: 'expo',
      command: `exec expo start dev --dev-client --port ${appPort} ${isLan ? '--lan' : '--localhost'}`,
      cwd: ROOT_DIRECTORY,
      // Expo needs the terminal for its QR code and keyboard shortcuts.
      raw: true,
    },
  ];
}
