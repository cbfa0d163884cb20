import type {
  PurchaseVerifier,
  Verification,
} from '@treadcast/server/src/billing/purchaseVerifier.ts';
import type { FakeStore } from './FakeStore.ts';

/** Accepts only the proof that `store` issued. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  isStoreReachable = true;

  constructor(private readonly store: FakeStore) {}

  async verifyProof(proof: string): Promise<Verification> {
    if (!this.isStoreReachable) {
      throw new Error('Simulated store outage');
    }
    const { subscription } = this.store;
    return subscription?.proof === proof
      ? { status: 'valid', expiresAtMs: subscription.expiresAtMs }
      : { status: 'invalid' };
  }
}
