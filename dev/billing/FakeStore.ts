import { randomUUID } from 'node:crypto';
import { DAY_MS, type Clock } from '@treadcast/common';
import type { StoreOutcome, StoreProduct, StoreResult } from './storeProtocol.ts';

export const PRODUCTS: StoreProduct[] = [
  { id: 'pro-yearly', title: 'Yearly', price: '$24.99', period: 'year' },
  { id: 'pro-monthly', title: 'Monthly', price: '$3.99', period: 'month' },
];

const PERIOD_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

interface Subscription {
  proof: string;
  periodMs: number;
  expiresAtMs: number;
}

/** An app store with one account, which every installation shares, as the devices of one owner do. */
export class FakeStore {
  /** Applies to the next purchase or restore only. */
  nextOutcome: StoreOutcome = 'success';
  subscription: Subscription | null = null;

  constructor(private readonly clock: Clock) {}

  getActiveProof(): string | null {
    const { subscription } = this;
    return subscription && subscription.expiresAtMs > this.clock.now() ? subscription.proof : null;
  }

  purchaseProduct({ period }: StoreProduct): StoreResult {
    if (this.nextOutcome === 'success') {
      this.subscription = {
        proof: this.subscription?.proof ?? randomUUID(),
        periodMs: PERIOD_MS[period],
        expiresAtMs: this.clock.now() + PERIOD_MS[period],
      };
    }
    return this.restorePurchase();
  }

  restorePurchase(): StoreResult {
    const outcome = this.nextOutcome;
    this.nextOutcome = 'success';
    return { outcome, proof: outcome === 'success' ? this.getActiveProof() : null };
  }

  lapseSubscription(): void {
    if (this.subscription) {
      this.subscription.expiresAtMs = Math.min(this.subscription.expiresAtMs, this.clock.now());
    }
  }

  renewSubscription(): void {
    if (this.subscription) {
      const { expiresAtMs, periodMs } = this.subscription;
      this.subscription.expiresAtMs = Math.max(expiresAtMs, this.clock.now()) + periodMs;
    }
  }
}
