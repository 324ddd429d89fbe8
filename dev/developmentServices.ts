import { createStoreBilling } from '../src/services/billing';
import { productionServices } from '../src/services/productionServices';
import type { Services } from '../src/services/ServicesContext';
import { fakeStore } from './fakeStore';

/** The production services, with a stand-in for each one that needs a store account. */
export const developmentServices: Services = {
  ...productionServices,
  billing: createStoreBilling('appStore', fakeStore),
};
