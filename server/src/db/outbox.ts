import type pg from 'pg';
import type { OutgoingMessage } from '../push/pushSender.ts';

/**
 * An id counts microseconds. A sequence would restart below the ids that phones have stored when
 * the database is restored from a backup, and they would skip the new messages. The recipients'
 * row locks make each installation's ids commit in order.
 */
export async function insertMessages(
  transaction: pg.PoolClient,
  messages: OutgoingMessage[],
): Promise<void> {
  const records = messages.map(({ installationHash, ...content }, index) => ({
    index,
    hash: installationHash.toString('hex'),
    ...content,
  }));
  await transaction.query(
    `INSERT INTO outbox_messages
       (installation_hash, id, type, network_id, title, body, url, expires_at)
     SELECT decode(hash, 'hex'),
       index + greatest(
         (date_part('epoch', statement_timestamp()) * 1e6)::bigint,
         (SELECT max(id) + 1 FROM outbox_messages WHERE installation_hash = decode(hash, 'hex'))
       ),
       type, "networkId", title, body, url, to_timestamp("expiresAtMs" / 1000)
     FROM json_to_recordset($1) AS messages (
       index int, hash text, type text, "networkId" text, title text, body text, url text,
       "expiresAtMs" float8
     )`,
    [JSON.stringify(records)],
  );
}
