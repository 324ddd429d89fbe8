import { createSocketIoTransport } from '../api/socketTransport';
import type { Services } from './ServicesContext';

export const productionServices: Services = {
  createSocketTransport: createSocketIoTransport,
};
