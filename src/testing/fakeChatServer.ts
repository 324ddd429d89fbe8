import type { MemorySocketServer } from '../../dev/memorySocketServer';
import { ApiError } from '../api/ApiError';
import type { Chat, Message } from '../api/messages';
import type { SyncApi } from '../messaging/threadSync';
import { buildChat, buildMessage, CHAT_ID } from './messages';

const PAGE_SIZE = 50;
const CHANGES_PAGE_SIZE = 200;

export type FakeChatServer = ReturnType<typeof createFakeChatServer>;

/** One chat with the server's side of the sync protocol. Sam is the connected user. */
export function createFakeChatServer(socketServer: MemorySocketServer, chat: Partial<Chat> = {}) {
  const state = { messages: [] as Message[], version: 0, syncEpoch: 'initial', isMember: true };

  function getChat(): Chat {
    if (!state.isMember) throw new ApiError({ code: 'chat_not_found', message: 'Removed' }, 404);
    return buildChat({ ...chat, threadVersion: state.version });
  }

  function withCurrentQuote(message: Message): Message {
    const original = message.replyTo && state.messages[message.replyTo.sequenceNumber - 1];
    return original ? { ...message, replyTo: original } : message;
  }

  function postMessage(overrides: Partial<Message> = {}): Message {
    state.version += 1;
    const sequenceNumber = state.messages.length + 1;
    const message = buildMessage(sequenceNumber, { ...overrides, threadVersion: state.version });
    state.messages.push(message);
    socketServer.emit('message:new', message);
    return message;
  }

  function changeMessage(sequenceNumber: number, changes: Partial<Message>): Message {
    state.version += 1;
    const stored = state.messages[sequenceNumber - 1];
    const message = buildMessage(0, { ...stored, ...changes, threadVersion: state.version });
    state.messages[sequenceNumber - 1] = message;
    socketServer.emit('message:update', withCurrentQuote(message));
    return message;
  }

  function buildPage(messages: Message[], hasMore: boolean, threadVersion = state.version) {
    const { syncEpoch } = state;
    return { messages: messages.map(withCurrentQuote), hasMore, threadVersion, syncEpoch };
  }

  const api: SyncApi = {
    async fetchPage(_chatId, { before = state.messages.length + 1, after }) {
      getChat();
      if (after !== undefined) {
        const end = after + PAGE_SIZE;
        return buildPage(state.messages.slice(after, end), end < state.messages.length);
      }
      const start = Math.max(0, before - 1 - PAGE_SIZE);
      return buildPage(state.messages.slice(start, before - 1), start > 0);
    },
    async fetchChanges(_chatId, afterVersion) {
      const changes = state.messages
        .filter((message) => message.threadVersion > afterVersion)
        .sort((first, second) => first.threadVersion - second.threadVersion);
      const page = changes.slice(0, CHANGES_PAGE_SIZE);
      const hasMore = changes.length > page.length;
      const version = hasMore ? page.at(-1)?.threadVersion : state.version;
      return { ...buildPage(page, hasMore, version), chat: getChat() };
    },
    fetchVersions: async () => ({
      versions: state.isMember ? [{ chatId: CHAT_ID, threadVersion: state.version }] : [],
      syncEpoch: state.syncEpoch,
    }),
    markRead: async () => null,
  };

  socketServer.handle('message:send', ({ clientId, text, replyToId }) => {
    const stored = state.messages.find((message) => message.clientId === clientId);
    const replyTo = state.messages.find((message) => message.id === replyToId) ?? null;
    return stored ?? postMessage({ authorId: 'user-sam', clientId, text, replyTo });
  });

  return {
    api,
    state,
    getChat,
    postMessage,
    changeMessage,
    postMessages: (count: number) => Array.from({ length: count }, () => postMessage()),
  };
}
