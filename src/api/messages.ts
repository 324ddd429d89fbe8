import type { components } from './schema';

type Schemas = components['schemas'];

export type Chat = Schemas['Chat'];
export type ChatList = Schemas['ChatList'];
export type ChatSummary = Schemas['ChatSummary'];
export type Message = Schemas['Message'];
export type MessageExcerpt = Schemas['MessageExcerpt'];
export type MessagePage = Schemas['MessagePage'];
export type ReadState = Schemas['ReadState'];
export type ThreadChanges = Schemas['ThreadChanges'];

/** What the author supplies for `message:send`. */
export type OutgoingContent = Omit<Schemas['NewMessage'], 'chatId' | 'clientId'>;

export const MAX_MESSAGE_LENGTH = 8000;
