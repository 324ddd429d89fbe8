import { createContext, use } from 'react';

import type { MessagingClient } from '../../messaging/messagingClient';

export const MessagingContext = createContext<MessagingClient | null>(null);

export function useMessaging(): MessagingClient {
  const client = use(MessagingContext);
  if (!client) throw new Error('useMessaging requires a MessagingContext provider.');
  return client;
}
