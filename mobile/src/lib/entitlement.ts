import { useQuery } from '@tanstack/react-query';
import { entitlementSchema, type Entitlement } from '@treadcast/common';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { saveEntitlement, useEntitlementStore } from '../stores/entitlementStore';
import { callApi } from './api';

export function redeemProof(services: Services, proof: string): Promise<Entitlement> {
  return callApi(services, {
    method: 'POST',
    route: '/entitlement',
    body: { proof },
    responseSchema: entitlementSchema,
  });
}

/** Also redeems a subscription that the server doesn't know, as after an interrupted purchase. */
async function fetchEntitlement(services: Services): Promise<Entitlement> {
  const entitlement = await callApi(services, {
    method: 'GET',
    route: '/entitlement',
    responseSchema: entitlementSchema,
  });
  try {
    const proof = entitlement.pro ? null : await services.billing.entitlement();
    return proof === null ? entitlement : await redeemProof(services, proof);
  } catch {
    return entitlement;
  }
}

export async function refreshEntitlement(services: Services): Promise<Entitlement | null> {
  const initialState = useEntitlementStore.getState();
  const entitlement = await fetchEntitlement(services);
  // A purchase that completed during the request is newer than its response.
  if (useEntitlementStore.getState() === initialState) {
    saveEntitlement(entitlement);
  }
  return useEntitlementStore.getState().entitlement;
}

/** `data` is never a cached value: it is undefined until the server has answered since launch. */
export function useEntitlementQuery() {
  const services = useServices();
  return useQuery({ queryKey: ['entitlement'], queryFn: () => refreshEntitlement(services) });
}
