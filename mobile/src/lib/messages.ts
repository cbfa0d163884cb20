import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@treadcast/common';
import { useServices } from '../services/ServicesContext';
import type { Services } from '../services/types';

/** Displays each incoming message as a notification. Without the permission, it is dropped. */
export function displayIncomingMessages({ push, notifier }: Services): void {
  push.onMessage(async message => {
    if ((await push.permission()) === 'granted') {
      await notifier.displayMessage(message);
    }
  });
}

/** Polls at launch, on each foreground, and every minute while the app is open. */
export function useMessagePolling(): void {
  const { push } = useServices();
  useQuery({
    queryKey: ['messages'],
    queryFn: () => push.pollMessages().then(() => null),
    refetchInterval: MINUTE_MS,
  });
}
