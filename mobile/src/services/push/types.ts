import type { PushMessage } from '@treadcast/common';

/** `undetermined` means that the system's prompt has not been shown yet. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** If it rejects, the message is delivered again. */
export type MessageHandler = (message: PushMessage) => Promise<void>;

/** Receives the server's messages. */
export interface PushService {
  /** Resolves to the token that the server addresses this installation by. */
  register(): Promise<string>;
  /** Returns a function that unsubscribes `handler`. */
  onMessage(handler: MessageHandler): () => void;
  /** Passes each undelivered message to the handlers. */
  pollMessages(): Promise<void>;
  /** Never prompts. */
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if it still can. */
  requestPermission(): Promise<NotificationPermission>;
}

/** Displays messages in the system's notification center. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayMessage(message: PushMessage): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  onPress(listener: (url: string) => void): () => void;
}
