import type { WidgetSnapshot } from '@treadcast/common';
import type {
  ApiCredentials,
  WidgetBridge,
} from '@treadcast/mobile/src/services/widgetBridge/types';

/** Keeps the last saved values in memory, for tests and the browser preview. */
export class FakeWidgetBridge implements WidgetBridge {
  snapshot: WidgetSnapshot | null = null;
  credentials: ApiCredentials | null = null;

  async saveSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async saveApiCredentials(credentials: ApiCredentials): Promise<void> {
    this.credentials = credentials;
  }
}
