import { entitlementSchema, type Entitlement, type Tier } from '@treadcast/common';
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

const entitlementStateSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  /** The server time of the last change to Pro. An earlier reading has the free tier's range. */
  upgradeTimeMs: z.number(),
});

export const useEntitlementStore = createPersistedStore('entitlement', entitlementStateSchema, {
  entitlement: null,
  upgradeTimeMs: 0,
});

export function saveEntitlement(entitlement: Entitlement): void {
  useEntitlementStore.setState(state => {
    const isUpgrade = entitlement.pro && !state.entitlement?.pro;
    const upgradeTimeMs = isUpgrade ? Date.parse(entitlement.lastCheckedAt) : state.upgradeTimeMs;
    return { entitlement, upgradeTimeMs };
  });
}

/** The cached entitlement holds until its `expiresAt`. */
export function getTier({ entitlement }: { entitlement: Entitlement | null }, nowMs: number): Tier {
  const isPro =
    entitlement?.pro && entitlement.expiresAt && Date.parse(entitlement.expiresAt) > nowMs;
  return isPro ? 'pro' : 'free';
}
