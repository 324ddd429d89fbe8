import { io } from 'socket.io-client';

export interface TransportListener {
  onConnect(): void;
  onDisconnect(): void;
  /** The server refused the handshake's token or revoked the session. */
  onUnauthorized(): void;
  onEvent(name: string, payload: unknown): void;
}

/** An untyped connection that reconnects by itself from `connect` until `disconnect`. */
export interface SocketTransport {
  connect(listener: TransportListener): void;
  disconnect(): void;
  emit(name: string, payload: unknown): void;
  /** Resolves with the acknowledgement; rejects on a timeout or a lost connection. */
  emitWithAck(name: string, payload: unknown): Promise<unknown>;
}

export interface SocketTransportOptions {
  url: string;
  /** Called at each handshake, so that a renewed token is used. */
  getToken(): string | null;
}

const ACK_TIMEOUT_MS = 15_000;
const REFUSED_RETRY_DELAY_MS = 5_000;

export function createSocketIoTransport(options: SocketTransportOptions): SocketTransport {
  const socket = io(options.url, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: (sendAuth) => sendAuth({ token: options.getToken() }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server refuses or closes a connection on purpose.
  function scheduleReconnect(delayMs: number): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), delayMs);
  }

  return {
    connect(listener) {
      socket.onAny(listener.onEvent);
      socket.on('connect', listener.onConnect);
      socket.on('disconnect', (reason) => {
        listener.onDisconnect();
        // The next handshake tells a revoked session from any other reason.
        if (reason === 'io server disconnect') scheduleReconnect(0);
      });
      socket.on('connect_error', (error) => {
        if (error.message === 'unauthorized') listener.onUnauthorized();
        else if (!socket.active) scheduleReconnect(REFUSED_RETRY_DELAY_MS);
      });
      socket.connect();
    },
    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect().offAny().off();
    },
    emit(name, payload) {
      socket.emit(name, payload);
    },
    emitWithAck(name, payload) {
      return socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload);
    },
  };
}
