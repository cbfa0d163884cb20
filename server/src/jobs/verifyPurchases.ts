import { verifyStoredProof, type BillingDependencies } from '../billing/entitlement.ts';
import { findHashesDueForVerification } from '../db/purchases.ts';

/** Verifies the stored proofs that are due, so that a renewal applies while the app is closed. */
export async function verifyPurchases(
  dependencies: BillingDependencies,
  signal?: AbortSignal,
): Promise<void> {
  const hashes = await findHashesDueForVerification(dependencies.pool, dependencies.clock.now());
  for (const installationHash of hashes) {
    signal?.throwIfAborted();
    await verifyStoredProof(dependencies, installationHash);
  }
}
