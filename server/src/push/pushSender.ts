import type { PushMessage } from '@treadcast/common';
import type pg from 'pg';
import { insertMessages } from '../db/outbox.ts';

export interface MessageContent extends Omit<PushMessage, 'id'> {
  /** The network whose conditions are checked again at delivery. Null for a roundup. */
  networkId: string | null;
  /** The message is not delivered from this time on. */
  expiresAtMs: number;
}

export interface OutgoingMessage extends MessageContent {
  installationHash: Buffer;
}

export interface PushSender {
  /**
   * Sends `messages` if and only if `transaction` commits. The caller holds the row lock of every
   * recipient in `transaction`.
   */
  sendMessages(transaction: pg.PoolClient, messages: OutgoingMessage[]): Promise<void>;
}

/** Writes to the outbox table, which the app reads through `GET /notifications`. */
export const outboxPushSender: PushSender = { sendMessages: insertMessages };
