import { entitlementSchema } from '@treadcast/common';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useEntitlementStore = createPersistedStore(
  'entitlement',
  z.object({ entitlement: entitlementSchema.nullable() }),
  { entitlement: null },
);
