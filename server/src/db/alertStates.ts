import type { Verdict } from '@treadcast/common';
import type { AlertState } from '../alerts/alertRules.ts';
import type { Queryable } from './pool.ts';
import { WATCH_SQL, type StoredWatch, type WatchKey } from './watches.ts';

export interface WatchState extends StoredWatch, AlertState {}

/** Returns the watches of each of `installationHashes` at the same index, oldest first. */
export async function findWatchStates(
  database: Queryable,
  installationHashes: Buffer[],
): Promise<WatchState[][]> {
  const { rows } = await database.query<{ watches: WatchState[] }>(
    `SELECT (
       SELECT coalesce(json_agg(watch ORDER BY "createdAt", "networkId"), '[]')
       FROM (
         SELECT ${WATCH_SQL}, verdict, extract(epoch FROM updated_at) * 1000 AS "updatedAtMs",
           json_build_object(
             'ready', extract(epoch FROM ready_sent_at) * 1000,
             'prime', extract(epoch FROM prime_sent_at) * 1000,
             'rain', extract(epoch FROM rain_sent_at) * 1000
           ) AS "sentAtMs"
         FROM watches
         LEFT JOIN alert_states USING (installation_hash, network_id)
         WHERE installation_hash = hash
       ) AS watch
     ) AS watches
     FROM unnest($1::bytea[]) WITH ORDINALITY AS hashes (hash, index)
     ORDER BY index`,
    [installationHashes],
  );
  return rows.map(row => row.watches);
}

export async function saveAlertStates(
  database: Queryable,
  states: (WatchKey & AlertState)[],
): Promise<void> {
  await database.query(
    `INSERT INTO alert_states (
       installation_hash, network_id, updated_at, verdict, last_notified_verdict,
       ready_sent_at, prime_sent_at, rain_sent_at
     )
     SELECT decode(hash, 'hex'), "networkId", to_timestamp("updatedAtMs" / 1000), verdict,
       "lastNotifiedVerdict", to_timestamp(ready / 1000), to_timestamp(prime / 1000),
       to_timestamp(rain / 1000)
     FROM json_to_recordset($1) AS states (
       hash text, "networkId" text, "updatedAtMs" float8, verdict text, "lastNotifiedVerdict" text,
       ready float8, prime float8, rain float8
     )
     ON CONFLICT (installation_hash, network_id) DO UPDATE SET
       updated_at = excluded.updated_at, verdict = excluded.verdict,
       last_notified_verdict = excluded.last_notified_verdict,
       ready_sent_at = excluded.ready_sent_at, prime_sent_at = excluded.prime_sent_at,
       rain_sent_at = excluded.rain_sent_at`,
    [
      JSON.stringify(
        states.map(({ installationHash, sentAtMs, ...state }) => ({
          hash: installationHash.toString('hex'),
          ...state,
          ...sentAtMs,
        })),
      ),
    ],
  );
}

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
