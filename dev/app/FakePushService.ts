import type { PushMessage } from '@treadcast/common';
import { OutboxPushService } from '@treadcast/mobile/src/services/push/OutboxPushService';

/** Records registrations, and can emit a message that the server's outbox doesn't hold. */
export class FakePushService extends OutboxPushService {
  readonly registeredTokens: string[] = [];

  override async register() {
    const token = await super.register();
    this.registeredTokens.push(token);
    return token;
  }

  emitMessage(message: PushMessage): Promise<void> {
    return this.deliverMessage(message);
  }
}
