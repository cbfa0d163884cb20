import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { MessageType, PushMessage } from '@treadcast/common';
import { Platform } from 'react-native';
import { z } from 'zod';
import { readRecord, writeRecord } from '../../offline/storage';
import type { NotificationPermission, Notifier } from './types';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

const CHANNEL_NAMES: Record<MessageType, string> = {
  ready: 'Ready to ride',
  prime: 'PRIME alerts',
  rain: 'Rain warnings',
  roundup: 'Saturday roundup',
};

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first prompt too.
  const hasPrompted =
    Platform.OS === 'android'
      ? await readRecord(HAS_PROMPTED_KEY, z.boolean())
      : authorizationStatus === AuthorizationStatus.DENIED;
  return hasPrompted ? 'denied' : 'undetermined';
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await writeRecord(HAS_PROMPTED_KEY, true);
  return getPermission();
}

async function displayMessage({ id, type, title, body, url }: PushMessage): Promise<void> {
  const channelId = await notifee.createChannel({
    id: type,
    name: CHANNEL_NAMES[type],
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: String(id),
    title,
    body,
    data: { url },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
    ios: { sound: 'default' },
  });
}

function getNotificationUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Call it at the entry's module scope, since a press can arrive before any component mounts. */
export function createNotifeeNotifier(): Notifier {
  let pressListener: ((url: string) => void) | null = null;
  let pendingUrl: string | null = null;

  async function handleEvent({ type, detail }: Event) {
    const url = getNotificationUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) {
      return;
    }
    if (pressListener) {
      pressListener(url);
    } else {
      pendingUrl = url;
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    displayMessage,
    async consumeInitialUrl() {
      // On iOS, the press that launches the app arrives as an event.
      const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
      const url = pendingUrl ?? getNotificationUrl(initial?.notification);
      pendingUrl = null;
      return url;
    },
    onPress(listener) {
      pressListener = listener;
      return () => {
        pressListener = null;
      };
    },
  };
}
