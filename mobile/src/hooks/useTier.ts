import type { Tier } from '@treadcast/common';
import { getTier, useEntitlementStore } from '../stores/entitlementStore';
import { useNow } from './useNow';

export function useTier(): Tier {
  const nowMs = useNow();
  return useEntitlementStore(state => getTier(state, nowMs));
}
