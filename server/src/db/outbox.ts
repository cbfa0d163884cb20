import type { PushMessage } from '@treadcast/common';
import type pg from 'pg';
import type { OutgoingMessage } from '../push/pushSender.ts';
import type { Queryable } from './pool.ts';

export type StoredMessage = PushMessage & Pick<OutgoingMessage, 'networkId'>;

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

/** Oldest first. Omits expired messages, and any that a later one on the same subject replaces. */
export async function findMessagesAfter(
  database: Queryable,
  installationHash: Buffer,
  afterId: number,
  nowMs: number,
): Promise<StoredMessage[]> {
  const { rows } = await database.query<StoredMessage>({
    name: 'find-messages-after',
    text: `SELECT id::float8, type, title, body, url, network_id AS "networkId"
           FROM (
             SELECT DISTINCT ON (type, url) * FROM outbox_messages
             WHERE installation_hash = $1 AND id > $2
             ORDER BY type, url, id DESC
           ) AS latest_messages
           WHERE expires_at > $3
           ORDER BY id`,
    values: [installationHash, afterId, new Date(nowMs)],
  });
  return rows;
}

/** Marks the messages up to `lastId` for pruning. */
export async function markMessagesDelivered(
  database: Queryable,
  installationHash: Buffer,
  lastId: number,
): Promise<void> {
  await database.query({
    name: 'mark-messages-delivered',
    text: `UPDATE outbox_messages SET is_delivered = true
           WHERE installation_hash = $1 AND id <= $2 AND NOT is_delivered`,
    values: [installationHash, lastId],
  });
}
