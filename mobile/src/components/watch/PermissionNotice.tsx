import { Linking } from 'react-native';
import { useNotificationPermission } from '../../lib/notificationPermission';
import { ActionNotice } from '../common/ActionNotice';

/** Renders nothing while notifications are allowed. */
export function PermissionNotice() {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'denied') {
    return (
      <ActionNotice
        message="Notifications are off for Treadcast, so alerts can’t reach you."
        actionLabel="Open system settings"
        onAction={() => Linking.openSettings()}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <ActionNotice
        message="Treadcast needs your permission to send alerts."
        actionLabel="Allow notifications"
        onAction={requestPermission}
      />
    );
  }
  return null;
}
