import { ApiError, type ApiErrorBody } from './ApiError';
import type { components } from './schema';
import type { SocketTransport } from './socketTransport';

export type ServerEvents = components['schemas']['ServerEvents'];
export type ClientEvents = components['schemas']['ClientEvents'];

type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: ApiErrorBody };
type ClientEvent = {
  [Name in keyof ClientEvents]: [name: Name, payload: ClientEvents[Name]];
}[keyof ClientEvents];
type Unsubscribe = () => void;

export interface SocketClient {
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  subscribeToConnection(listener: () => void): Unsubscribe;
  subscribe<Name extends keyof ServerEvents>(
    name: Name,
    handler: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
  /** Sends an event that needs no answer. It is dropped while disconnected. */
  emit(...event: ClientEvent): void;
  /** Resolves with the acknowledgement's `data`, or rejects with an `ApiError`. */
  request<Data = unknown>(...event: ClientEvent): Promise<Data>;
}

export function createSocketClient(
  transport: SocketTransport,
  onUnauthorized: () => void = () => {},
): SocketClient {
  const handlersByName = new Map<string, Set<(payload: never) => void>>();
  const connectionListeners = new Set<() => void>();
  let isConnected = false;

  function setConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    connectionListeners.forEach((listener) => listener());
  }

  async function requestAcknowledgement(name: string, payload: unknown): Promise<unknown> {
    // The transport would buffer the event and deliver it late, after the caller has given up.
    if (!isConnected) throw new ApiError({ code: 'network', message: `${name}: not connected` });
    try {
      return await transport.emitWithAck(name, payload);
    } catch {
      const code = isConnected ? 'timeout' : 'network';
      throw new ApiError({ code, message: `${name}: no acknowledgement` });
    }
  }

  return {
    connect() {
      transport.connect({
        onConnect: () => setConnected(true),
        onDisconnect: () => setConnected(false),
        onUnauthorized,
        onEvent: (name, payload) =>
          handlersByName.get(name)?.forEach((handler) => handler(payload as never)),
      });
    },
    disconnect() {
      transport.disconnect();
      setConnected(false);
    },
    isConnected: () => isConnected,
    subscribeToConnection(listener) {
      connectionListeners.add(listener);
      return () => connectionListeners.delete(listener);
    },
    subscribe(name, handler) {
      const handlers = handlersByName.get(name) ?? new Set();
      handlersByName.set(name, handlers.add(handler));
      return () => handlers.delete(handler);
    },
    emit(name, payload) {
      if (isConnected) transport.emit(name, payload);
    },
    async request<Data>(name: string, payload: unknown) {
      const result = (await requestAcknowledgement(name, payload)) as Acknowledgement<Data>;
      if (!result.ok) throw new ApiError(result.error);
      return result.data;
    },
  };
}
