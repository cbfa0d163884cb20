import { DAY_MS, MINUTE_MS, type Clock, type Entitlement } from '@treadcast/common';
import type pg from 'pg';
import type { Logger } from 'pino';
import { lockInstallation } from '../db/installations.ts';
import { runInTransaction } from '../db/pool.ts';
import { findPurchase, revokePurchase, savePurchase, type StoredProof } from '../db/purchases.ts';
import { HttpError } from '../httpError.ts';
import { clamp } from '../model/clamp.ts';
import type { PurchaseVerifier } from './purchaseVerifier.ts';

export interface BillingDependencies {
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  purchaseVerifier: PurchaseVerifier;
}

/** Verifications are daily, and more frequent near the expiry, which is when a store renews. */
function schedulePurchase(expiresAtMs: number, nowMs: number) {
  const delayMs = clamp(Math.abs(expiresAtMs - nowMs) / 2, MINUTE_MS, DAY_MS);
  return { expiresAtMs, verificationDueAtMs: nowMs + delayMs };
}

/** Returns null if the store is unreachable. */
function requestVerification({ purchaseVerifier, logger }: BillingDependencies, proof: string) {
  return purchaseVerifier.verifyProof(proof).catch((error: unknown) => {
    logger.error({ err: error }, 'Purchase verification failed');
    return null;
  });
}

/** Verifies a proof that a client sent, and stores it if the store accepts it. */
export async function redeemProof(
  dependencies: BillingDependencies,
  storedProof: StoredProof,
): Promise<void> {
  const verification = await requestVerification(dependencies, storedProof.proof);
  if (!verification) {
    throw new HttpError(503, 'STORE_UNREACHABLE', 'The store did not answer');
  }
  if (verification.status === 'unavailable') {
    throw new HttpError(403, 'PURCHASES_UNAVAILABLE', 'Purchases are unavailable on this server');
  }
  if (verification.status === 'invalid') {
    throw new HttpError(422, 'PURCHASE_INVALID', 'proof: the store rejected it');
  }
  const nowMs = dependencies.clock.now();
  await runInTransaction(dependencies.pool, async transaction => {
    await lockInstallation(transaction, storedProof.installationHash, nowMs);
    await savePurchase(transaction, storedProof, schedulePurchase(verification.expiresAtMs, nowMs));
  });
}

/** Applies any renewal, lapse or refund. Without an answer, keeps the expiry and returns false. */
export async function verifyStoredProof(
  dependencies: BillingDependencies,
  installationHash: Buffer,
): Promise<boolean> {
  const { pool, clock } = dependencies;
  const { proof } = await findPurchase(pool, installationHash);
  if (proof === null) {
    return true;
  }
  const storedProof = { installationHash, proof };
  const verification = await requestVerification(dependencies, proof);
  if (!verification || verification.status === 'unavailable') {
    return false;
  }
  if (verification.status === 'valid') {
    await savePurchase(pool, storedProof, schedulePurchase(verification.expiresAtMs, clock.now()));
  } else {
    await revokePurchase(pool, storedProof, clock.now());
  }
  return true;
}

export async function getEntitlement(
  { pool, clock }: BillingDependencies,
  installationHash: Buffer,
): Promise<Entitlement> {
  const { expiresAt } = await findPurchase(pool, installationHash);
  const now = new Date(clock.now());
  return {
    pro: expiresAt !== null && expiresAt > now,
    expiresAt: expiresAt && expiresAt.toISOString(),
    lastCheckedAt: now.toISOString(),
  };
}
