import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

export interface Addresses {
  /** The interface that the server listens on. */
  bindHost: string;
  /** The host that a browser or a phone connects to. */
  host: string;
  apiPort: number;
  appPort: number;
}

/** A problem with the developer's set-up, reported without a stack trace. */
export class SetupError extends Error {}

function findLanHost(): string {
  const lanHost =
    process.env.LAN_HOST ??
    Object.values(networkInterfaces())
      .flat()
      .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  if (lanHost === undefined) {
    throw new SetupError('--lan found no IPv4 address. Join a network or set LAN_HOST.');
  }
  return lanHost;
}

async function readFreePort(name: string, defaultPort: number, bindHost: string): Promise<number> {
  const port = Number(process.env[name] ?? defaultPort);
  const probe = createServer();
  try {
    await once(probe.listen(port, bindHost), 'listening');
  } catch {
    throw new SetupError(
      `Port ${process.env[name] ?? defaultPort} is not available. Set ${name} to a free port.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}

export async function resolveAddresses(isLan: boolean): Promise<Addresses> {
  const bindHost = isLan ? '0.0.0.0' : '127.0.0.1';
  return {
    bindHost,
    host: isLan ? findLanHost() : 'localhost',
    apiPort: await readFreePort('API_PORT', 8000, bindHost),
    appPort: await readFreePort('APP_PORT', 8081, bindHost),
  };
}
