import { createContext, useContext } from 'react';

import type { createSocketIoTransport } from '../api/socketTransport';
import type { Billing } from './billing';

/** The implementations that an entry point passes to `App`. */
export interface Services {
  /** Null where no store sells subscriptions, as on the web. */
  billing: Billing | null;
  createSocketTransport: typeof createSocketIoTransport;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices() was called outside ServicesContext');
  return services;
}
