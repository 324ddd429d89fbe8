/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';

import { createSocketClient, type SocketClient } from './socket';
import { createSocketIoTransport } from './socketTransport';

const PAYLOAD = { chatId: 'chat-1', clientId: 'client-1', text: 'Hello' };

let server: Server;
let client: SocketClient;
let validToken: string;
let refusal: Promise<void>;

function waitUntilConnected(): Promise<void> {
  return new Promise((resolve) =>
    client.subscribeToConnection(() => client.isConnected() && resolve()),
  );
}

beforeEach(async () => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  server = new Server(httpServer);
  validToken = 'token';
  server.use((socket, next) =>
    next(socket.handshake.auth.token === validToken ? undefined : new Error('unauthorized')),
  );
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  refusal = new Promise((resolve) => {
    client = createSocketClient(createSocketIoTransport({ url, getToken: () => 'token' }), resolve);
  });
});

afterEach(async () => {
  client.disconnect();
  await server.close();
});

async function connectClient(): Promise<void> {
  client.connect();
  await waitUntilConnected();
}

it('rejects a refused request with the code of the acknowledgement', async () => {
  const error = { code: 'chat_not_found', message: 'Refused' };
  server.on('connection', (socket) =>
    socket.on('message:send', (_payload, acknowledge) => acknowledge({ ok: false, error })),
  );
  await connectClient();

  await expect(client.request('message:send', PAYLOAD)).rejects.toMatchObject(error);
});

it('rejects a request with a network error when the connection drops', async () => {
  server.on('connection', (socket) => socket.on('message:send', () => socket.conn.close()));
  await connectClient();

  await expect(client.request('message:send', PAYLOAD)).rejects.toMatchObject({ code: 'network' });
});

it('rejects a request at once while disconnected', async () => {
  await expect(client.request('message:send', PAYLOAD)).rejects.toMatchObject({ code: 'network' });
});

it('reports a session that the server revokes on an open socket', async () => {
  await connectClient();

  validToken = 'another token';
  server.disconnectSockets();
  await refusal;

  expect(client.isConnected()).toBe(false);
});

it('connects again after an explicit disconnection', async () => {
  await connectClient();

  client.disconnect();
  await connectClient();

  expect(client.isConnected()).toBe(true);
});
