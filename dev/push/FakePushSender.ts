import {
  outboxPushSender,
  type OutgoingMessage,
  type PushSender,
} from '@treadcast/server/src/push/pushSender.ts';
import type pg from 'pg';

/** Records each message, and passes it to the outbox so that it still reaches the app. */
export class FakePushSender implements PushSender {
  readonly messages: OutgoingMessage[] = [];

  async sendMessages(transaction: pg.PoolClient, messages: OutgoingMessage[]): Promise<void> {
    await outboxPushSender.sendMessages(transaction, messages);
    this.messages.push(...messages);
  }
}
