import { FREE_WATCH_LIMIT } from '@treadcast/common';
import type pg from 'pg';

/**
 * Replaces all installations with ones whose watches last observed STAY_OFF, so that the next pass
 * sends an alert for every rideable network. They have Pro if they exceed the free limit.
 */
export async function seedPendingAlerts(
  pool: pg.Pool,
  watchCount: number,
  watchesPerInstallation = 1,
): Promise<void> {
  await pool.query('TRUNCATE installations CASCADE');
  await pool.query(
    `INSERT INTO installations (id_hash, pro_expires_at)
     SELECT sha256(int4send(index)), CASE WHEN $2 THEN now() + interval '1 year' END
     FROM generate_series(1, $1::int) AS index`,
    [watchCount / watchesPerInstallation, watchesPerInstallation > FREE_WATCH_LIMIT],
  );
  await pool.query(
    `WITH slots AS (
       SELECT id_hash, row_number() OVER (ORDER BY id_hash) % (SELECT count(*) FROM networks) AS index
       FROM installations, generate_series(1, $1::int)
     )
     INSERT INTO watches
       (installation_hash, network_id, created_at, ready_alert, prime_alert, rain_warning)
     SELECT id_hash, id, now(), true, true, true
     FROM slots
     JOIN (SELECT id, row_number() OVER () - 1 AS index FROM networks) AS networks USING (index)
     ORDER BY random()`,
    [watchesPerInstallation],
  );
  await pool.query(
    `INSERT INTO alert_states (installation_hash, network_id, updated_at, verdict)
     SELECT installation_hash, network_id, now() - interval '1 hour', 'STAY_OFF' FROM watches`,
  );
  await pool.query('ANALYZE installations, watches, alert_states');
}
