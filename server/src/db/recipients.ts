import type pg from 'pg';
import { INSTALLATION_SQL, type Installation } from './installations.ts';
import type { Queryable } from './pool.ts';

// A batch is small enough that a request never waits long for the row lock of its installation.
export const ALERT_BATCH_WATCH_COUNT = 1000;
const ROUNDUP_BATCH_INSTALLATION_COUNT = 100;

export async function findAllWatchedNetworkIds(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT DISTINCT network_id AS id FROM watches',
  );
  return rows.map(row => row.id);
}

/** Locks the next batch of installations that have a watch, in hash order. */
export async function lockAlertRecipients(
  transaction: pg.PoolClient,
  afterHash: Buffer,
  nowMs: number,
): Promise<Installation[]> {
  const { rows } = await transaction.query<Installation>(
    `SELECT ${INSTALLATION_SQL} FROM installations
     WHERE id_hash = ANY(ARRAY(
       SELECT installation_hash FROM watches WHERE installation_hash > $2
       ORDER BY installation_hash LIMIT ${ALERT_BATCH_WATCH_COUNT}
     ))
     ORDER BY id_hash
     FOR NO KEY UPDATE`,
    [new Date(nowMs), afterHash],
  );
  return rows;
}

export async function findRoundupTimeZones(database: Queryable): Promise<string[]> {
  const { rows } = await database.query<{ timeZone: string }>(
    'SELECT DISTINCT time_zone AS "timeZone" FROM installations WHERE roundup_enabled',
  );
  return rows.map(row => row.timeZone);
}

/** Locks the next batch of installations in `timeZone` that await the roundup of `date`, in hash order. */
export async function lockRoundupRecipients(
  transaction: pg.PoolClient,
  afterHash: Buffer,
  { timeZone, date, nowMs }: { timeZone: string; date: string; nowMs: number },
): Promise<Installation[]> {
  const { rows } = await transaction.query<Installation>(
    `SELECT ${INSTALLATION_SQL} FROM installations
     WHERE id_hash > $2 AND pro_expires_at > $1 AND roundup_enabled AND time_zone = $3
       AND last_roundup_date IS DISTINCT FROM $4
     ORDER BY id_hash
     LIMIT ${ROUNDUP_BATCH_INSTALLATION_COUNT}
     FOR NO KEY UPDATE`,
    [new Date(nowMs), afterHash, timeZone, date],
  );
  return rows;
}

export async function saveRoundupDate(
  database: Queryable,
  installationHashes: Buffer[],
  date: string,
): Promise<void> {
  await database.query('UPDATE installations SET last_roundup_date = $2 WHERE id_hash = ANY($1)', [
    installationHashes,
    date,
  ]);
}
