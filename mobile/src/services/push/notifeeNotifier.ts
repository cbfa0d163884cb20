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

/** On Android, notifee renders titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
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
    title: escapeText(title),
    body: escapeText(body),
    data: { url },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  });
}

/** Call it at the entry's module scope, since a press can arrive before any component mounts. */
export function createNotifeeNotifier(): Notifier {
  let pressListener: ((url: string) => void) | null = null;
  let pendingUrl: string | null = null;
  // Android reports one press both as an event and as the initial notification.
  const pressedIds = new Set<Notification['id']>();

  function handlePress({ id, data }: Notification) {
    if (typeof data?.url !== 'string' || pressedIds.has(id)) {
      return;
    }
    pressedIds.add(id);
    if (pressListener) {
      pressListener(data.url);
    } else {
      pendingUrl = data.url;
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    displayMessage,
    onPress(listener) {
      pressListener = listener;
      if (pendingUrl !== null) {
        listener(pendingUrl);
        pendingUrl = null;
      }
      // On iOS, the press that launches the app always arrives as an event.
      if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then(initial => initial && handlePress(initial.notification));
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
