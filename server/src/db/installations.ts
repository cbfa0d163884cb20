import { DAY_MS, type InstallationSettings, type Tier } from '@treadcast/common';
import type pg from 'pg';
import type { Queryable } from './pool.ts';

export interface Installation extends Omit<InstallationSettings, 'pushToken'> {
  hash: Buffer;
  tier: Tier;
  /** The watch that was selected to stay active since Pro last lapsed. */
  selectedNetworkId: string | null;
}

/** SQL that selects a row of `installations` as an Installation, at the timestamp $1. */
export const INSTALLATION_SQL = `
  id_hash AS hash, CASE WHEN pro_expires_at > $1 THEN 'pro' ELSE 'free' END AS tier,
  CASE WHEN selection_lapse_at IS NOT DISTINCT FROM pro_expires_at THEN selected_network_id END
    AS "selectedNetworkId",
  time_zone AS "timeZone", units, clock,
  json_build_object(
    'readyAlert', ready_alert, 'primeAlert', prime_alert, 'rainWarning', rain_warning
  ) AS "enabledAlerts",
  roundup_enabled AS "roundupEnabled", roundup_area AS "roundupArea"`;

/** Reads the installation that made a request, and updates its `last_seen_at` once a day. */
export async function loadInstallation(
  database: Queryable,
  installationHash: Buffer,
  nowMs: number,
): Promise<Installation | null> {
  const values = [new Date(nowMs), installationHash];
  const { rows } = await database.query<Installation & { lastSeenAt: Date }>({
    name: 'load-installation',
    text: `SELECT ${INSTALLATION_SQL}, last_seen_at AS "lastSeenAt"
           FROM installations WHERE id_hash = $2`,
    values,
  });
  if (rows[0] && nowMs - rows[0].lastSeenAt.getTime() > DAY_MS) {
    await database.query('UPDATE installations SET last_seen_at = $1 WHERE id_hash = $2', values);
  }
  return rows[0] ?? null;
}

/**
 * Creates the installation if it is unknown, and locks its row until `transaction` ends. Every
 * transaction that writes an installation's watches, alert states or messages holds this lock.
 */
export async function lockInstallation(
  transaction: pg.PoolClient,
  installationHash: Buffer,
  nowMs: number,
): Promise<Installation> {
  const { rows } = await transaction.query<Installation>(
    `INSERT INTO installations (last_seen_at, id_hash) VALUES ($1, $2)
     ON CONFLICT (id_hash) DO UPDATE SET last_seen_at = $1
     RETURNING ${INSTALLATION_SQL}`,
    [new Date(nowMs), installationHash],
  );
  return rows[0]!;
}

export async function saveInstallationSettings(
  database: Queryable,
  installationHash: Buffer,
  settings: InstallationSettings,
): Promise<void> {
  const { readyAlert, primeAlert, rainWarning } = settings.enabledAlerts;
  await database.query(
    `UPDATE installations SET
       push_token = $2, time_zone = $3, units = $4, clock = $5, ready_alert = $6,
       prime_alert = $7, rain_warning = $8, roundup_enabled = $9, roundup_area = $10
     WHERE id_hash = $1`,
    [
      installationHash,
      settings.pushToken,
      settings.timeZone,
      settings.units,
      settings.clock,
      readyAlert,
      primeAlert,
      rainWarning,
      settings.roundupEnabled,
      settings.roundupArea,
    ],
  );
}

export async function saveWatchSelection(
  database: Queryable,
  installationHash: Buffer,
  networkId: string,
): Promise<void> {
  await database.query(
    `UPDATE installations SET selected_network_id = $2, selection_lapse_at = pro_expires_at
     WHERE id_hash = $1`,
    [installationHash, networkId],
  );
}
