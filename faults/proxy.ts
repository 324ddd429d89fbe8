import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type Proxy = Awaited<ReturnType<typeof startProxy>>;

/** A TCP load balancer that assigns connections to `ports` in turn, and can break them. */
export async function startProxy(ports: number[]) {
  const upstreams = new Set<Socket>();
  let connectionCount = 0;

  const server = createServer({ noDelay: true }, (downstream) => {
    const port = ports[connectionCount++ % ports.length]!;
    const upstream = connect({ host: '127.0.0.1', port, noDelay: true });
    upstreams.add(upstream);
    downstream.pipe(upstream).pipe(downstream);
    upstream.on('error', () => downstream.destroy());
    downstream.on('error', () => upstream.destroy());
    downstream.on('close', () => upstream.destroy());
    upstream.on('close', () => {
      upstreams.delete(upstream);
      downstream.end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections(): void {
    upstreams.forEach((upstream) => upstream.destroy());
  }

  /** Drops each connection at its next response, so the client misses a committed result. */
  function dropResponses(): void {
    for (const upstream of upstreams) {
      upstream.unpipe().once('data', () => upstream.destroy());
      upstream.resume();
    }
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropConnections,
    dropResponses,
    close(): void {
      server.close();
      dropConnections();
    },
  };
}
