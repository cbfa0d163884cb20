import { DAY_MS } from '@treadcast/common';
import { ALERT_COOLDOWN_MS } from '../alerts/alertRules.ts';
import type { Queryable } from './pool.ts';

/** More than a year, because an app that is closed for a long winter is not abandoned. */
const MAX_IDLE_MS = 400 * DAY_MS;

/** Deletes delivered and expired messages, the state of deleted watches, and abandoned installations. */
export async function pruneDatabase(database: Queryable, nowMs: number): Promise<void> {
  await database.query('DELETE FROM outbox_messages WHERE is_delivered OR expires_at <= $1', [
    new Date(nowMs),
  ]);
  await database.query(
    `DELETE FROM alert_states
     WHERE updated_at <= $1 AND NOT EXISTS (
       SELECT FROM watches
       WHERE installation_hash = alert_states.installation_hash
         AND network_id = alert_states.network_id
     )`,
    [new Date(nowMs - ALERT_COOLDOWN_MS)],
  );
  // SKIP LOCKED prevents a deadlock with an alert pass, which locks these rows in another order.
  await database.query(
    `DELETE FROM installations WHERE id_hash IN (
       SELECT id_hash FROM installations WHERE greatest(last_seen_at, pro_expires_at) < $1
       FOR UPDATE SKIP LOCKED
     )`,
    [new Date(nowMs - MAX_IDLE_MS)],
  );
}
