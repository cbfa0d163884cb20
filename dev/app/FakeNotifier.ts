import type { PushMessage } from '@treadcast/common';
import type { NotificationPermission, Notifier } from '@treadcast/mobile/src/services/push/types';

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** The answer to the prompt, which is shown only while `permission` is `undetermined`. */
  promptResult: NotificationPermission = 'granted';
  initialUrl: string | null = null;
  readonly displayedMessages: PushMessage[] = [];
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

  async consumeInitialUrl() {
    const { initialUrl } = this;
    this.initialUrl = null;
    return initialUrl;
  }

  onPress(listener: (url: string) => void) {
    this.pressListener = listener;
    return () => {
      this.pressListener = null;
    };
  }

  pressNotification({ url }: Pick<PushMessage, 'url'>): void {
    this.pressListener?.(url);
  }
}
