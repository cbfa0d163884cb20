import type { BillingService } from './types';

/** For builds without a store adapter. It has no proof, so it can never grant Pro. */
export const unavailableBillingService: BillingService = {
  getProducts: async () => [],
  purchase: async () => ({ outcome: 'unavailable', proof: null }),
  restore: async () => ({ outcome: 'unavailable', proof: null }),
  entitlement: async () => null,
};
