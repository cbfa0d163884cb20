import { verifyStoredProof, type BillingDependencies } from '../billing/entitlement.ts';
import { findHashesDueForVerification, postponeVerification } from '../db/purchases.ts';

/** Verifies the stored proofs that are due, so that a renewal applies while the app is closed. */
export async function verifyPurchases(
  dependencies: BillingDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { pool, clock } = dependencies;
  const hashes = await findHashesDueForVerification(pool, clock.now());
  for (const installationHash of hashes) {
    signal?.throwIfAborted();
    const isVerified = await verifyStoredProof(dependencies, installationHash);
    if (!isVerified) {
      // A store outage delays the alerts by one timeout. The next run starts with another proof.
      await postponeVerification(pool, installationHash, clock.now());
      return;
    }
  }
}
