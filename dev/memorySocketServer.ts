import { ApiError } from '../src/api/ApiError';
import type { ClientEvents, ServerEvents } from '../src/api/socket';
import type { SocketTransport, TransportListener } from '../src/api/socketTransport';

export interface MemorySocketServer {
  /** The client's end, for `createSocketClient`. */
  transport: SocketTransport;
  /** The events that reached the server, in order. */
  receivedEvents: { name: string; payload: unknown }[];
  /** The handler's result is the acknowledgement's `data`; a thrown `ApiError` is a refusal. */
  handle<Name extends keyof ClientEvents>(
    name: Name,
    handler: (payload: ClientEvents[Name]) => unknown,
  ): void;
  /** Delivers at most once, as Socket.IO does: a disconnected client misses the event. */
  emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void;
  setReachable(isReachable: boolean): void;
  /** The next request is handled, but the client gets no acknowledgement. */
  dropNextAcknowledgement(): void;
  revokeSession(): void;
}

/** A socket server for one client, with the events of the real one and no network. */
export function createMemorySocketServer(): MemorySocketServer {
  const handlers = new Map<string, (payload: never) => unknown>();
  const receivedEvents: MemorySocketServer['receivedEvents'] = [];
  let client: TransportListener | null = null;
  let isReachable = true;
  let dropsNextAcknowledgement = false;

  async function handleEvent(name: string, payload: unknown): Promise<unknown> {
    receivedEvents.push({ name, payload });
    try {
      return { ok: true, data: (await handlers.get(name)?.(payload as never)) ?? null };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { code, message, details } = error;
      return { ok: false, error: { code, message, details } };
    }
  }

  return {
    receivedEvents,
    transport: {
      connect(listener) {
        client = listener;
        if (isReachable) listener.onConnect();
      },
      disconnect() {
        client = null;
      },
      emit: (name, payload) => void handleEvent(name, payload),
      async emitWithAck(name, payload) {
        const isDropped = dropsNextAcknowledgement;
        dropsNextAcknowledgement = false;
        const acknowledgement = await handleEvent(name, payload);
        if (isDropped || !isReachable) throw new Error(`${name}: acknowledgement lost`);
        return acknowledgement;
      },
    },
    handle: (name, handler) => void handlers.set(name, handler),
    emit(name, payload) {
      if (isReachable) client?.onEvent(name, payload);
    },
    setReachable(value) {
      isReachable = value;
      if (value) client?.onConnect();
      else client?.onDisconnect();
    },
    dropNextAcknowledgement() {
      dropsNextAcknowledgement = true;
    },
    revokeSession() {
      client?.onDisconnect();
      client?.onUnauthorized();
    },
  };
}
