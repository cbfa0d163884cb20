import { notificationListSchema, type PushMessage } from '@treadcast/common';
import { z } from 'zod';
import { callApi } from '../../lib/api';
import { readOrCreateUuid } from '../../offline/installId';
import { readRecord, writeRecord } from '../../offline/storage';
import { serializeTask } from '../../utils/serializeTask';
import type { Services } from '../types';
import type { MessageHandler, PushService } from './types';

const TOKEN_KEY = 'pushToken';
const LAST_MESSAGE_ID_KEY = 'lastMessageId';

/** Needs no push vendor: it polls the server's outbox. */
export class OutboxPushService implements PushService {
  private readonly handlers = new Set<MessageHandler>();
  /** Concurrent polls would read the same last id, and deliver a message twice. */
  private readonly runPoll = serializeTask(() => this.deliverNewMessages());

  constructor(private readonly services: Pick<Services, 'http' | 'crashReporter' | 'notifier'>) {}

  register() {
    return readOrCreateUuid(TOKEN_KEY);
  }

  onMessage(handler: MessageHandler) {
    this.handlers.add(handler);
    return () => {
      this.handlers.delete(handler);
    };
  }

  pollMessages() {
    return this.runPoll(this);
  }

  permission() {
    return this.services.notifier.getPermission();
  }

  requestPermission() {
    return this.services.notifier.requestPermission();
  }

  protected async deliverMessage(message: PushMessage): Promise<void> {
    await Promise.all([...this.handlers].map(handler => handler(message)));
  }

  private async deliverNewMessages(): Promise<void> {
    const { notifications } = await callApi(this.services, {
      method: 'GET',
      route: '/notifications',
      query: { after: (await readRecord(LAST_MESSAGE_ID_KEY, z.int())) ?? 0 },
      responseSchema: notificationListSchema,
    });
    for (const message of notifications) {
      await this.deliverMessage(message);
      await writeRecord(LAST_MESSAGE_ID_KEY, message.id);
    }
  }
}
