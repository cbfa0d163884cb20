import type { Tier } from '@treadcast/common';
import type { Queryable } from './pool.ts';

/** An unknown installation is on the free tier. */
export async function getTier(
  database: Queryable,
  installationHash: Buffer,
  nowMs: number,
): Promise<Tier> {
  const { rowCount } = await database.query({
    name: 'get-tier',
    text: 'SELECT FROM installations WHERE id_hash = $1 AND pro_expires_at > $2',
    values: [installationHash, new Date(nowMs)],
  });
  return rowCount ? 'pro' : 'free';
}
