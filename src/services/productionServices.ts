import { Platform } from 'react-native';

import { storeBillingModule } from '../../modules/store-billing';
import { createSocketIoTransport } from '../api/socketTransport';
import { createStoreBilling } from './billing';
import type { Services } from './ServicesContext';

export const productionServices: Services = {
  billing:
    storeBillingModule &&
    createStoreBilling(Platform.OS === 'ios' ? 'appStore' : 'googlePlay', storeBillingModule),
  createSocketTransport: createSocketIoTransport,
};
