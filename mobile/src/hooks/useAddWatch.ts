import type { NetworkSummary } from '@treadcast/common';
import { useNotificationPermission } from '../lib/notificationPermission';
import { useServices } from '../services/ServicesContext';
import { queueNewWatch } from '../stores/watchStore';

/** Adding a watch also prompts for the notification permission, if onboarding skipped it. */
export function useAddWatch(): (network: NetworkSummary) => void {
  const { clock } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  return network => {
    queueNewWatch(network, clock.now());
    if (permission === 'undetermined') {
      void requestPermission();
    }
  };
}
