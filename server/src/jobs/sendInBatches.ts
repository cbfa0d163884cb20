import type { Clock } from '@treadcast/common';
import type pg from 'pg';
import type { Installation } from '../db/installations.ts';
import { runInTransaction } from '../db/pool.ts';
import type { OutgoingMessage, PushSender } from '../push/pushSender.ts';

export interface SenderDependencies {
  pool: pg.Pool;
  clock: Clock;
  pushSender: PushSender;
}

interface BatchOptions {
  /** Locks the next recipients after `afterHash`, in hash order. An empty result ends the run. */
  lockRecipients(transaction: pg.PoolClient, afterHash: Buffer): Promise<Installation[]>;
  /** Returns the messages that are due, and records in `transaction` that they were sent. */
  claimMessages(transaction: pg.PoolClient, recipients: Installation[]): Promise<OutgoingMessage[]>;
  signal: AbortSignal | undefined;
}

/**
 * Commits each batch's state and messages together, under its recipients' row locks. So a run that
 * is killed loses no message, and concurrent runs repeat none. Returns the number of messages.
 */
export async function sendInBatches(
  { pool, pushSender }: SenderDependencies,
  { lockRecipients, claimMessages, signal }: BatchOptions,
): Promise<number> {
  async function sendBatch(transaction: pg.PoolClient, afterHash: Buffer) {
    const recipients = await lockRecipients(transaction, afterHash);
    const messages = await claimMessages(transaction, recipients);
    await pushSender.sendMessages(transaction, messages);
    return { lastHash: recipients.at(-1)?.hash, messageCount: messages.length };
  }

  let sentCount = 0;
  let cursor: Buffer | undefined = Buffer.alloc(0);
  while (cursor) {
    signal?.throwIfAborted();
    const afterHash: Buffer = cursor;
    const batch = await runInTransaction(pool, transaction => sendBatch(transaction, afterHash));
    sentCount += batch.messageCount;
    cursor = batch.lastHash;
  }
  return sentCount;
}
