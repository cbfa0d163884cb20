import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { NotificationPermission } from '../services/push/types';
import { useServices } from '../services/ServicesContext';

const PERMISSION_QUERY_KEY = ['notification-permission'];

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt if it still can. It never rejects. */
  requestPermission(): Promise<void>;
}

/** The permission is read again on each foreground, so it follows the system's settings. */
export function useNotificationPermission(): PermissionState {
  const { push, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.permission(),
  });

  async function requestPermission() {
    await push.requestPermission().then(
      result => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
      error => crashReporter.recordError(error),
    );
  }

  return { permission, requestPermission };
}
