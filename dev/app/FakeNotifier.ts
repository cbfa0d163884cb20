import type { PushMessage } from '@treadcast/common';
import type { NotificationPermission, Notifier } from '@treadcast/mobile/src/services/push/types';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** The answer to the prompt, which is shown only while `permission` is `undetermined`. */
  promptResult: NotificationPermission = 'granted';
  readonly displayedMessages: PushMessage[] = [];
  private pendingUrl: string | null = null;
  private pressListener: ((url: string) => void) | null = null;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async displayMessage(message: PushMessage) {
    this.displayedMessages.push(message);
  }

  onPress(listener: (url: string) => void) {
    this.pressListener = listener;
    if (this.pendingUrl !== null) {
      listener(this.pendingUrl);
      this.pendingUrl = null;
    }
    return () => {
      this.pressListener = null;
    };
  }

  pressNotification({ url }: Pick<PushMessage, 'url'>): void {
    this.pendingUrl = this.pressListener ? null : url;
    this.pressListener?.(url);
  }
}
