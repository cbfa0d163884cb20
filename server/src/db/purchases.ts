import type { Queryable } from './pool.ts';

export interface StoredProof {
  installationHash: Buffer;
  proof: string;
}

interface Purchase {
  /** Null if the installation has no purchase, also where an operator granted Pro in SQL. */
  proof: string | null;
  expiresAt: Date | null;
}

export async function findPurchase(
  database: Queryable,
  installationHash: Buffer,
): Promise<Purchase> {
  const { rows } = await database.query<Purchase>({
    name: 'find-purchase',
    text: `SELECT purchase_proof AS proof, pro_expires_at AS "expiresAt"
           FROM installations WHERE id_hash = $1`,
    values: [installationHash],
  });
  return rows[0] ?? { proof: null, expiresAt: null };
}

/** Stores a verified proof, unless the installation has a later expiry from another source. */
export async function savePurchase(
  database: Queryable,
  { installationHash, proof }: StoredProof,
  times: { expiresAtMs: number; verificationDueAtMs: number },
): Promise<void> {
  await database.query(
    `UPDATE installations SET purchase_proof = $2, pro_expires_at = $3, verification_due_at = $4
     WHERE id_hash = $1 AND (purchase_proof = $2 OR pro_expires_at IS NULL OR pro_expires_at < $3)`,
    [installationHash, proof, new Date(times.expiresAtMs), new Date(times.verificationDueAtMs)],
  );
}

/** Ends Pro at `nowMs` and deletes the proof, unless another proof has replaced it. */
export async function revokePurchase(
  database: Queryable,
  { installationHash, proof }: StoredProof,
  nowMs: number,
): Promise<void> {
  await database.query(
    `UPDATE installations SET
       purchase_proof = NULL, pro_expires_at = least(pro_expires_at, $3), verification_due_at = NULL
     WHERE id_hash = $1 AND purchase_proof = $2`,
    [installationHash, proof, new Date(nowMs)],
  );
}

export async function postponeVerification(
  database: Queryable,
  installationHash: Buffer,
  dueAtMs: number,
): Promise<void> {
  await database.query(
    `UPDATE installations SET verification_due_at = $2
     WHERE id_hash = $1 AND purchase_proof IS NOT NULL`,
    [installationHash, new Date(dueAtMs)],
  );
}

/** The installations whose proof is due for verification, longest overdue first. */
export async function findHashesDueForVerification(
  database: Queryable,
  nowMs: number,
): Promise<Buffer[]> {
  const { rows } = await database.query<{ hash: Buffer }>(
    `SELECT id_hash AS hash FROM installations
     WHERE verification_due_at <= $1 ORDER BY verification_due_at`,
    [new Date(nowMs)],
  );
  return rows.map(row => row.hash);
}
