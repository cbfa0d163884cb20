import type { WidgetSnapshot } from '@treadcast/common';

export interface ApiCredentials {
  apiUrl: string;
  installId: string;
}

/** Passes data to the widget and the shortcut, which run without JavaScript. */
export interface WidgetBridge {
  /** Replaces the stored snapshot and redraws the widget. */
  saveSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Lets the iOS shortcut call `GET /watches/summary`. Call it at each launch. */
  saveApiCredentials(credentials: ApiCredentials): Promise<void>;
}
