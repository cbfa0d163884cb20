import type { Tier } from '@treadcast/common';
import { useEntitlementStore } from '../stores/entitlementStore';
import { useNow } from './useNow';

/** The cached entitlement holds until its `expiresAt`. */
export function useTier(): Tier {
  const { entitlement } = useEntitlementStore();
  const nowMs = useNow();
  const isPro =
    entitlement?.pro && entitlement.expiresAt && Date.parse(entitlement.expiresAt) > nowMs;
  return isPro ? 'pro' : 'free';
}
