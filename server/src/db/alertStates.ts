import type { Verdict } from '@treadcast/common';
import type { Queryable } from './pool.ts';
import type { WatchKey } from './watches.ts';

/** Records the verdict that a new watch starts from, and keeps the times of earlier alerts. */
export async function saveInitialVerdict(
  database: Queryable,
  { installationHash, networkId }: WatchKey,
  verdict: Verdict | null,
  nowMs: number,
): Promise<void> {
  await database.query(
    `INSERT INTO alert_states (installation_hash, network_id, verdict, updated_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (installation_hash, network_id) DO UPDATE SET verdict = $3, updated_at = $4`,
    [installationHash, networkId, verdict, new Date(nowMs)],
  );
}
