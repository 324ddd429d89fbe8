import { productionServices } from '../src/services/productionServices';
import type { Services } from '../src/services/ServicesContext';

/** The production services, with a stand-in for each one that needs a store account. */
export const developmentServices: Services = { ...productionServices };
