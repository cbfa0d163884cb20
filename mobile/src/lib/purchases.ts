import { useMutation, useQuery } from '@tanstack/react-query';
import type { PurchaseResult } from '../services/billing/types';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { saveEntitlement } from '../stores/entitlementStore';
import { showToast } from '../stores/toastStore';
import { getRejectionCode } from './api';
import { redeemProof, useEntitlementQuery } from './entitlement';

export const PURCHASES_UNAVAILABLE_MESSAGE =
  'Purchases are unavailable in this version of Treadcast.';

const STATUS_MESSAGES = {
  success: 'Treadcast Pro is active.',
  cancel: null,
  failure: 'The store couldn’t complete that. Try again later.',
  unavailable: PURCHASES_UNAVAILABLE_MESSAGE,
  notFound: 'This store account has no active subscription.',
  invalid: 'That purchase couldn’t be verified.',
  unconfirmed: 'Your purchase is safe. Pro starts as soon as Treadcast can confirm it.',
};
export type PurchaseStatus = keyof typeof STATUS_MESSAGES;

const REJECTION_STATUSES: Record<string, PurchaseStatus> = {
  PURCHASES_UNAVAILABLE: 'unavailable',
  PURCHASE_INVALID: 'invalid',
};

/** Only the server's answer grants Pro. */
async function confirmPurchase(
  services: Services,
  { outcome, proof }: PurchaseResult,
): Promise<PurchaseStatus> {
  if (outcome !== 'success') {
    return outcome;
  }
  if (proof === null) {
    return 'notFound';
  }
  try {
    const entitlement = await redeemProof(services, proof);
    saveEntitlement(entitlement);
    return entitlement.pro ? 'success' : 'notFound';
  } catch (error) {
    return REJECTION_STATUSES[getRejectionCode(error) ?? ''] ?? 'unconfirmed';
  }
}

function useStoreMutation<Input = void>(callStore: (input: Input) => Promise<PurchaseResult>) {
  const services = useServices();
  const entitlementQuery = useEntitlementQuery();
  return useMutation({
    mutationFn: (input: Input): Promise<PurchaseStatus> =>
      callStore(input).then(
        result => confirmPurchase(services, result),
        () => 'failure',
      ),
    onSuccess(status) {
      const message = STATUS_MESSAGES[status];
      if (message !== null) {
        showToast(message);
      }
      if (status === 'unconfirmed') {
        void entitlementQuery.refetch();
      }
    },
  });
}

export function usePurchase() {
  const { billing } = useServices();
  return useStoreMutation((productId: string) => billing.purchase(productId));
}

export function useRestore() {
  const { billing } = useServices();
  return useStoreMutation(() => billing.restore());
}

export function useProducts() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}
