import type { AlertFlags, Watch } from '@treadcast/common';
import { buildSummarySql, type SummaryRow } from './networkLists.ts';
import type { Queryable } from './pool.ts';

export interface WatchKey {
  installationHash: Buffer;
  networkId: string;
}

/** `muted` is not stored: it follows from the tier and the installation's selection. */
export type StoredWatch = Omit<Watch, 'muted'>;

/** SQL that selects a StoredWatch from `watches` and `alert_states`. */
export const WATCH_SQL = `
  watches.network_id AS "networkId",
  to_char(created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "createdAt",
  ready_alert AS "readyAlert", prime_alert AS "primeAlert", rain_warning AS "rainWarning",
  last_notified_verdict AS "lastNotifiedVerdict"`;

/** Oldest first. */
export async function findWatchRows(
  database: Queryable,
  installationHash: Buffer,
  nowMs: number,
): Promise<(StoredWatch & SummaryRow)[]> {
  const { rows } = await database.query<StoredWatch & SummaryRow>({
    name: 'find-watch-rows',
    text: `SELECT ${WATCH_SQL}, ${buildSummarySql('$2')}
           FROM watches
           LEFT JOIN alert_states USING (installation_hash, network_id)
           LEFT JOIN network_hours USING (network_id)
           JOIN networks ON networks.id = network_id
           WHERE installation_hash = $1
           ORDER BY created_at, network_id`,
    values: [installationHash, new Date(nowMs)],
  });
  return rows;
}

export async function findWatchedNetworkIds(
  database: Queryable,
  installationHash: Buffer,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>({
    name: 'find-watched-network-ids',
    text: 'SELECT network_id AS id FROM watches WHERE installation_hash = $1',
    values: [installationHash],
  });
  return rows.map(row => row.id);
}

/** Returns false if no network has the id. */
export async function upsertWatch(
  database: Queryable,
  { installationHash, networkId }: WatchKey,
  { readyAlert, primeAlert, rainWarning }: AlertFlags,
  nowMs: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO watches
       (installation_hash, network_id, created_at, ready_alert, prime_alert, rain_warning)
     SELECT $1, id, $3, $4, $5, $6 FROM networks WHERE id = $2
     ON CONFLICT (installation_hash, network_id) DO UPDATE SET
       ready_alert = $4, prime_alert = $5, rain_warning = $6`,
    [installationHash, networkId, new Date(nowMs), readyAlert, primeAlert, rainWarning],
  );
  return rowCount === 1;
}

export async function deleteWatch(
  database: Queryable,
  { installationHash, networkId }: WatchKey,
): Promise<void> {
  await database.query('DELETE FROM watches WHERE installation_hash = $1 AND network_id = $2', [
    installationHash,
    networkId,
  ]);
}
