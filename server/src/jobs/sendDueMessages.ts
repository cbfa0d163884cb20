import type { BillingDependencies } from '../billing/entitlement.ts';
import { sendAlerts } from './sendAlerts.ts';
import type { SenderDependencies } from './sendInBatches.ts';
import { sendRoundups } from './sendRoundups.ts';
import { verifyPurchases } from './verifyPurchases.ts';

export type MessageDependencies = BillingDependencies & SenderDependencies;

export async function sendDueMessages(dependencies: MessageDependencies, signal?: AbortSignal) {
  // First, so that a subscription that renewed during an outage misses no Pro message.
  await verifyPurchases(dependencies, signal);
  return {
    alertCount: await sendAlerts(dependencies, signal),
    roundupCount: await sendRoundups(dependencies, signal),
  };
}
